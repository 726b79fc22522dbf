export interface LinearSolution {
  values: number[];
  /** The last diagonal element of the matrix's inverse. */
  lastInverseDiagonal: number;
}

/**
 * Solves a symmetric positive-definite system by Gauss-Jordan elimination.
 * Each of rows ends with its right-hand side, and is overwritten. A singular
 * matrix gives non-finite values.
 */
export function solveLinearSystem(rows: number[][]): LinearSolution {
  'worklet';
  const size = rows.length;
  for (let pivot = 0; pivot < size; pivot++) {
    const pivotRow = rows[pivot];
    for (let index = 0; index < size; index++) {
      if (index === pivot) {
        continue;
      }
      const row = rows[index];
      const factor = row[pivot] / pivotRow[pivot];
      for (let column = pivot + 1; column <= size; column++) {
        row[column] -= factor * pivotRow[column];
      }
    }
  }
  return {
    values: rows.map((row, index) => row[size] / row[index]),
    lastInverseDiagonal: 1 / rows[size - 1][size - 1],
  };
}
