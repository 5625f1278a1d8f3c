import { defineConformanceSuite } from './conformanceSuite.js';

defineConformanceSuite({ title: 'ScreenLogic', family: 'familyA_gateway', reportsMissingHeater: false });
