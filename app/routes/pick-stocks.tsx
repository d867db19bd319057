export { PickStocksScreen as default } from '../features/pick-stocks/pick-stocks-screen';
