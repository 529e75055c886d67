export { GalleryScreen as default } from '../../../../components/stylist-profile/gallery-screen';
