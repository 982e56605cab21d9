export { Tile, TileRow } from '../../components/index.js';
