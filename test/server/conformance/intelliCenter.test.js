import { defineConformanceSuite } from './conformanceSuite.js';

defineConformanceSuite({ title: 'IntelliCenter', family: 'familyA_native' });
