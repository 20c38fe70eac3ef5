const MIN_AXIS_RUPEES = 100;

/** The top of the value axis: `peakRupees` rounded up to one significant digit. */
export function getAxisMaximum(peakRupees: number): number {
  if (peakRupees <= MIN_AXIS_RUPEES) return MIN_AXIS_RUPEES;
  const unit = 10 ** Math.floor(Math.log10(peakRupees));
  return Math.ceil(peakRupees / unit) * unit;
}
