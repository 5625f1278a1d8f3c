import { defineConformanceSuite } from './conformanceSuite.js';

defineConformanceSuite({ title: 'OmniLogic', family: 'familyB_standard' });
