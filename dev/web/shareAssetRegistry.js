// Metro registers each image with React Native's registry, while
// react-native-web reads its own. A browser entry imports this module first.
import phoneRegistry from '@react-native/assets-registry/registry';
import {
  getAssetByID,
  registerAsset,
} from 'react-native-web/dist/modules/AssetRegistry';

Object.assign(phoneRegistry, {getAssetByID, registerAsset});
