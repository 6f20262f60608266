export const CATEGORIES = ['identical', 'resaved', 'similar', 'blurry', 'screenshot'];

/** What is proposed: `headline` in all, and `categories` by name. */
export function totalsOf(groups) {
  const headline = { count: 0, bytes: 0 };
  const categories = Object.fromEntries(CATEGORIES.map((name) => [name, { ...headline }]));
  groups.forEach(({ category, proposedIds, proposedBytes }) => {
    categories[category].count += proposedIds.length;
    categories[category].bytes += proposedBytes;
    headline.count += proposedIds.length;
    headline.bytes += proposedBytes;
  });
  return { headline, categories };
}
