const IDS = 300;

/** The nth of an endless run of edits: mostly a stroke's worth, now and then a merge's or a delete's. */
export function nthEdit(n: number) {
  const changes = new Map([['count', { kind: 'project', id: 'count', projectId: 'p', n }]]);
  for (let i = 0; i < (n % 7 === 0 ? 200 : 2); i++) {
    const id = `note ${(n * 31 + i) % IDS}`;
    const removed = n % 21 === 0 || (n + i) % 5 === 0;
    changes.set(id, removed ? null : { kind: 'note', id, projectId: 'p', text: `${n} `.repeat((n * i) % 400) });
  }
  return changes;
}
