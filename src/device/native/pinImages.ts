import type {ImageRequireSource} from 'react-native';

import type {PinImageName} from '../pinImageNames';

/** Drawn by `npm run draw-images`. Metro needs a literal path for each. */
export const PIN_IMAGES: Record<PinImageName, ImageRequireSource> = {
  certified: require('./pins/certified.png'),
  certified_selected: require('./pins/certified_selected.png'),
  cluster_2: require('./pins/cluster_2.png'),
  cluster_3: require('./pins/cluster_3.png'),
  cluster_4: require('./pins/cluster_4.png'),
  cluster_5: require('./pins/cluster_5.png'),
  cluster_6: require('./pins/cluster_6.png'),
  cluster_7: require('./pins/cluster_7.png'),
  cluster_8: require('./pins/cluster_8.png'),
  cluster_9: require('./pins/cluster_9.png'),
  cluster_10: require('./pins/cluster_10.png'),
  cluster_20: require('./pins/cluster_20.png'),
  cluster_50: require('./pins/cluster_50.png'),
  food_drink: require('./pins/food_drink.png'),
  food_drink_selected: require('./pins/food_drink_selected.png'),
  lodging: require('./pins/lodging.png'),
  lodging_selected: require('./pins/lodging_selected.png'),
  outing: require('./pins/outing.png'),
  outing_selected: require('./pins/outing_selected.png'),
  service: require('./pins/service.png'),
  service_selected: require('./pins/service_selected.png'),
  shop: require('./pins/shop.png'),
  shop_selected: require('./pins/shop_selected.png'),
  transport: require('./pins/transport.png'),
  transport_selected: require('./pins/transport_selected.png'),
};
