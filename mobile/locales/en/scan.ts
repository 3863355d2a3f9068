export const scan = {
  heading: 'Scan ',
  headingAccent: 'a code',
  foreignCode: 'That isn’t a Tandian code.',
  cameraDenied: 'Scanning needs the camera.',
};
