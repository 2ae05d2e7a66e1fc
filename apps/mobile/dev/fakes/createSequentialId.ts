let idCount = 0;

/** A UUID that sorts after all earlier ones, so a tie that ids decide ends the same in each run. */
export function createSequentialId(): string {
  idCount += 1;
  return `00000000-0000-4000-a000-${String(idCount).padStart(12, '0')}`;
}
