import { mediaContracts } from './mediaContracts';
import { storageContracts } from './storageContracts';
import { systemContracts } from './systemContracts';

export const contracts = [...storageContracts, ...mediaContracts, ...systemContracts];
