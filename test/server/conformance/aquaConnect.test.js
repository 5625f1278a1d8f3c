import { defineConformanceSuite } from './conformanceSuite.js';

defineConformanceSuite({ title: 'ProLogic through AquaConnect', family: 'familyB_legacy', hasColorLights: false });
