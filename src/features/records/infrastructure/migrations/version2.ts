import type { Migration } from './migration';

export const version2: Migration = {
  statements: [
    ...['profiles', 'readings', 'medicines', 'doseEvents'].map(
      (table) => `alter table ${table} add column stamps text`,
    ),
    `update readings set stamps = json_object('tags', tagsUpdatedAt)
      where tagsUpdatedAt < updatedAt`,
    `update readings
      set stamps = json_object('main', updatedAt, 'note', updatedAt), updatedAt = tagsUpdatedAt
      where tagsUpdatedAt > updatedAt`,
    `alter table readings drop column tagsUpdatedAt`,
  ],
  rewrites: [],
};
