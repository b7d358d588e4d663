export { StockAdjustmentScreen as default } from '../../src/features/items/screens/StockAdjustmentScreen';
