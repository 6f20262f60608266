/**
 * The weights that best predict each sample's last number from the numbers before it.
 * `damping` pulls a weight that the samples say little about towards zero.
 */
export function leastSquares(samples, unknowns, damping) {
  const rows = [];
  for (let i = 0; i < unknowns; i++) {
    const row = [];
    for (let j = 0; j < i; j++) row.push(rows[j][i]);
    for (let j = i; j <= unknowns; j++) {
      let sum = i === j ? damping : 0;
      for (let k = 0, count = samples.length; k < count; k++) {
        const sample = samples[k];
        sum += sample[i] * sample[j];
      }
      row.push(sum);
    }
    rows.push(row);
  }
  // The damped matrix is positive definite, so elimination needs no pivoting.
  rows.forEach((pivot, i) => {
    for (const row of rows) {
      const factor = row === pivot ? 0 : row[i] / pivot[i];
      for (let j = i; j <= unknowns; j++) row[j] -= factor * pivot[j];
    }
  });
  return rows.map((row, i) => row[unknowns] / row[i]);
}
