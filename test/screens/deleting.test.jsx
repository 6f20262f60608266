import { fireEvent, screen } from '@testing-library/react-native';
import { failure } from '../../src/failure.js';
import {
  acceptCopies,
  button,
  expectListed,
  leaveAndReturn,
  libraryIds,
  scanned,
  swipe,
  tap,
  wordsOnScreen,
} from './app.jsx';
import { copies, crowd, MB, oldScreenshot, still, video } from './items.js';

describe('the Large list', () => {
  const items = () => [
    video('hike', { byteSize: 200 * MB }),
    video('party', { byteSize: 90 * MB, isFavorite: true }),
    still('panorama', { byteSize: 50 * MB }),
    still('ordinary', { byteSize: 50 * MB - 1 }),
  ];

  test('is sorted by size from the threshold up, and filters photos and videos', async () => {
    await scanned({ items: items() });
    await tap(/^Large files/);
    await expectListed(['hike', 'party', 'panorama']);
    await tap('Photos', 'tab');
    await expectListed(['panorama']);
    await tap('Videos', 'tab');
    await expectListed(['hike', 'party']);
    await tap(/^Preview Video.*200 MB/);
    expect((await screen.findByTestId('video')).props.player.uri).toBe('file:///hike');
  });

  test('sends ticked items to Confirm, never a favourite, and shows them as pending', async () => {
    await scanned({ items: items() });
    await tap(/^Large files/);
    for (const box of screen.getAllByRole('checkbox')) fireEvent.press(box);
    await tap('Send 2 items to Confirm');
    await expectListed(['hike', 'panorama']);
    await tap('Back');
    expect(screen.getAllByText('Pending deletion')).toHaveLength(2);
  });
});

describe('Confirm', () => {
  test('an item that is taken off the list is not deleted, and Undo ends with the deletion', async () => {
    const phone = await scanned({ items: copies('lake', 3) });
    await acceptCopies();
    fireEvent.press(screen.getAllByRole('button', { name: /^Keep / })[0]);
    await tap('Delete 1 item');
    await tap('Done');
    expect(await libraryIds(phone)).toEqual(['lake-0', 'lake-1']);
    await tap(/^Identical copies/);
    expect(button('Undo')).toBeDisabled();
  });

  test('a failed deletion shows an error and leaves the items pending', async () => {
    const askTrash = () => Promise.reject(failure('failed'));
    await scanned({ items: copies('lake', 2), host: { askTrash } });
    await acceptCopies();
    await tap('Delete 1 item');
    expect(await screen.findByText(/^Deletion failed/)).toBeVisible();
    await tap('OK');
    expect(screen.queryByTestId('toast')).toBeNull();
    await expectListed(['lake-1']);
  });

  test('an item favourited after the swipe is spared, and the owner is told', async () => {
    const phone = await scanned({ items: copies('lake', 3) });
    await acceptCopies();
    phone.library.put([{ id: 'lake-2', isFavorite: true }]);
    await tap(/^Delete \d/);
    await screen.findByText('1 item moved to Recently Deleted');
    expect(screen.getByText('1 item taken off the list: now a favourite or edited.')).toBeVisible();
    expect(await libraryIds(phone)).toEqual(['lake-0', 'lake-2']);
  });

  test.each([
    ['ios', /iCloud Photos.*all your devices/, /Delete All/],
    ['android', /gallery app.*invisible/, /Empty trash/],
  ])(
    'on %s it gives that system’s caution and steps, and reads free space on return',
    async (system, caution, step) => {
      const phone = await scanned({
        items: copies('lake', 2),
        freeBytes: 500 * MB,
        host: { system },
      });
      await acceptCopies();
      expect(screen.getByText(caution)).toBeVisible();
      await tap('Delete 1 item');
      expect(await screen.findByText(step)).toBeVisible();

      phone.library.setFreeSpace(640 * MB);
      await leaveAndReturn();
      expect(await screen.findByLabelText('Free space now: 640 MB')).toBeVisible();
      expect(new Set(wordsOnScreen().match(/\d+ MB/g))).toEqual(new Set(['500 MB', '640 MB']));
    },
  );
});

describe('long lists mount only a few screenfuls', () => {
  const expectFew = (rows) => {
    expect(rows.length).toBeGreaterThan(0);
    expect(rows.length).toBeLessThanOrEqual(40);
  };

  test('of 5,000 items on the Large list and Confirm', async () => {
    await scanned({
      items: await crowd(5000, (index) => ({ ...oldScreenshot, byteSize: 60 * MB + index })),
    });
    await tap(/^Large files, 5,000 items/);
    expectFew(screen.getAllByTestId('item'));
    await tap('Back');
    await tap(/^Old screenshots/);
    await tap('Accept all (5,000 groups)');
    await tap('Review deletions');
    expect(button('Delete 5,000 items')).toBeVisible();
    expectFew(screen.getAllByTestId('item'));
  });

  test('of a group of 5,000 in review and Manual Pick', async () => {
    await scanned({ items: await crowd(5000, () => oldScreenshot) });
    await tap(/^Identical copies, 4,999 items/);
    expectFew(screen.getAllByTestId('thumbnail'));
    await swipe('up');
    expectFew(screen.getAllByRole('checkbox'));
  });
});
