export type TileSource = object;
