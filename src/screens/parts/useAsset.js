import { useSelector } from 'react-redux';
import { selectAsset } from '../../state/stateApi.js';

export const useAsset = (id) => useSelector((state) => selectAsset(state, id));
