export function CarryOffer(): null {
  return null;
}
