export function NearbyStoresScreen() {
  return null;
}
