import { defineConformanceSuite } from './conformanceSuite.js';

defineConformanceSuite({ title: 'OmniHub and OmniPL', family: 'familyB_compact' });
