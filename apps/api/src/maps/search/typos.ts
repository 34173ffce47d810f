// Finds the words that are a slip or two of the thumb away from a typed one.
import { firstWhere } from '@ohtli/contract';

export interface CloseWord {
  /** Its place in the sorted list. */
  index: number;
  /** Letters added, dropped, changed or swapped to make the whole word. */
  edits: number;
  /** The same, to make any beginning of it. */
  editsToStart: number;
}

// Two slips this early would make half the dictionary a candidate.
const CAREFUL_LETTERS = 3;

/** The next row of the edit-distance table, once `stem` has its last letter. */
function nextRow(
  typed: string,
  stem: string,
  row: number[],
  rowBefore: number[]
) {
  const next = [stem.length];
  const [before, letter] = [stem.at(-2), stem.at(-1)];
  for (let at = 1; at <= typed.length; at += 1) {
    const isSwap = typed[at - 1] === before && typed[at - 2] === letter;
    next.push(
      Math.min(
        (next[at - 1] ?? 0) + 1,
        (row[at] ?? 0) + 1,
        (row[at - 1] ?? 0) + (typed[at - 1] === letter ? 0 : 1),
        isSwap ? (rowBefore[at - 2] ?? 0) + 1 : typed.length + stem.length
      )
    );
  }
  return next;
}

/**
 * Sorted words that begin alike share their rows of the table, as in a trie,
 * and a beginning that is already too far off is skipped with all its words.
 */
export function closeWords(
  sorted: string[],
  typed: string,
  most: Omit<CloseWord, 'index'>
): CloseWord[] {
  const found: CloseWord[] = [];

  function visit(
    from: number,
    to: number,
    row: number[],
    rowBefore: number[],
    toStart: number
  ) {
    const [depth = 0] = row;
    const edits = row.at(-1) ?? 0;
    const editsToStart = Math.min(toStart, edits);
    const startsWell = editsToStart <= most.editsToStart;
    const allowed =
      depth > CAREFUL_LETTERS ? most.edits : Math.min(1, most.edits);
    if (!startsWell && Math.min(...row) > allowed) return;

    for (let index = from; index < to;) {
      const word = sorted[index] ?? '';
      const end = firstWhere(
        index + 1,
        to,
        (at) => sorted[at]?.[depth] !== word[depth]
      );
      if (word.length > depth) {
        const stem = word.slice(0, depth + 1);
        visit(
          index,
          end,
          nextRow(typed, stem, row, rowBefore),
          row,
          editsToStart
        );
      } else if (startsWell || edits <= most.edits) {
        found.push({ index, edits, editsToStart });
      }
      index = end;
    }
  }

  visit(0, sorted.length, [...Array(typed.length + 1).keys()], [], Infinity);
  return found;
}
