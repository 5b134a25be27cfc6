import baseEn from '../en.json';
import lockEn from './lock.en.json';
import workoutEn from './workout.en.json';
import proEn from './pro.en.json';
import resetEn from './reset.en.json';
import activityEn from './activity.en.json';
import baseEs from '../es.json';
import lockEs from './lock.es.json';
import workoutEs from './workout.es.json';
import proEs from './pro.es.json';
import resetEs from './reset.es.json';
import activityEs from './activity.es.json';

export const en = { ...baseEn, ...lockEn, ...workoutEn, ...proEn, ...resetEn, ...activityEn };
export const es = { ...baseEs, ...lockEs, ...workoutEs, ...proEs, ...resetEs, ...activityEs };
