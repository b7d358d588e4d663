export { ItemListScreen as default } from '../../../src/features/items/screens/ItemListScreen';
