export { PortfolioScreen as default } from '../../components/business/portfolio/portfolio-screen';
