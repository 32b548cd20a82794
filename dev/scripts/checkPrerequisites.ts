import { requireChromium } from './prerequisites';

requireChromium();
