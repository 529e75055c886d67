export { WriteReviewScreen as default } from '../../../components/reviews/write-review-screen';
