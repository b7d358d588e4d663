export { ItemDetailScreen as default } from '../../../src/features/items/screens/ItemDetailScreen';
