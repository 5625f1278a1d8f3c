import { defineConformanceSuite } from './conformanceSuite.js';

defineConformanceSuite({
    title: 'ProLogic through RS-485',
    family: 'familyB_legacy',
    quirks: { isRs485: true },
    hasColorLights: false,
    routes: ['direct'],
});
