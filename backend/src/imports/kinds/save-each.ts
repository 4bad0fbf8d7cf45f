import { causeOf } from '../bad-input';
import type { ImportRun, Located } from '../import-run';

/** Saves rows one by one. A row that proves bad only beside what is stored is refused by its number. */
export async function saveEach<Value>(
  rows: Located<Value>[],
  run: ImportRun,
  save: (value: Value) => Promise<void>,
): Promise<void> {
  for await (const slice of run.slices('saving', rows))
    for (const { where, value } of slice)
      await save(value).catch((error) => run.refuse(where, causeOf(error)));
}
