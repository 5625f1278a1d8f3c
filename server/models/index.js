import { defineAccessModels } from './accessModels.js';
import { defineAccountModels } from './accountModels.js';
import { defineEquipmentModels } from './equipmentModels.js';
import { defineHeatModels } from './heatModels.js';

export function defineModels(sequelize) {
    defineAccountModels(sequelize);
    defineEquipmentModels(sequelize);
    defineAccessModels(sequelize);
    defineHeatModels(sequelize);
    return sequelize.models;
}
