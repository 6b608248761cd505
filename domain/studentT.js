/** Returns P(T ≤ t) for Student's t distribution with a whole number of degrees of freedom. */
export function calculateStudentTCdf(t, degreesOfFreedom) {
  // The distribution has a closed form: a finite series in the cosine of this angle.
  const angle = Math.atan(t / Math.sqrt(degreesOfFreedom));
  const isOdd = degreesOfFreedom % 2 === 1;
  let series = 0;
  let coefficient = 1;
  for (let power = isOdd ? 1 : 0; power <= degreesOfFreedom - 2; power += 2) {
    series += coefficient * Math.cos(angle) ** power;
    coefficient *= (power + 1) / (power + 2);
  }
  const sineSeries = Math.sin(angle) * series;
  return 0.5 + (isOdd ? (angle + sineSeries) / Math.PI : sineSeries / 2);
}
