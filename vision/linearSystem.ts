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
    for (let row = 0; row < size; row++) {
      const factor = row === pivot ? 0 : rows[row][pivot] / rows[pivot][pivot];
      for (let column = pivot; column <= size; column++) {
        rows[row][column] -= factor * rows[pivot][column];
      }
    }
  }
  return {
    values: rows.map((row, index) => row[size] / row[index]),
    lastInverseDiagonal: 1 / rows[size - 1][size - 1],
  };
}
