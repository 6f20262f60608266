export const faceOf = (group) => JSON.stringify([group.memberIds, group.proposedIds, group.status]);
