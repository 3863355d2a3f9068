export function ExploreSection() {
  return null;
}
