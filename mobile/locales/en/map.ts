export const map = {
  attribution: '© OpenStreetMap contributors',
  yourPosition: 'Your location',
  locate: 'Show my location',
  noPosition: 'We couldn’t get your location. Check location access in Settings.',
  offline: 'You’re offline. The map will update when you reconnect.',
  pinHint: 'Move the map to put the pin in the right spot.',
  open: 'Open map',
  copyAddress: 'Copy address',
};
