export { StockLevelsScreen as default } from '../../features/alerts/settings/stock-levels-screen';
