import {createClock} from '../../test/Clock';

export const offsetIn = zone => createClock({zone}).utcOffset;
