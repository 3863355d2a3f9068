export type ViolationSource = object;
