export const permissions = {
  camera: 'Tandian uses the camera to read vouchers and payment codes.',
  location: 'Tandian uses your location to show places near you.',
  photos: 'Tandian uses the photos and videos that you choose to post.',
};
