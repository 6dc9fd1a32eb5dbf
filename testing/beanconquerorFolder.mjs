import { strToU8, zipSync } from 'fflate';

const config = (number) => ({ uuid: `00000000-0000-4000-8000-00000000000${number}`, unix_timestamp: 1_790_000_000 });

/** Beanconqueror's zip, with one bean and one brew that name these files as their photos. */
export function beanconquerorWithPhotos({ bean = [], brew = [] }) {
  const [beanId, method] = [config(1).uuid, config(2).uuid];
  const json = {
    BEANS: [{ name: 'Guji', attachments: bean, config: config(1) }],
    PREPARATION: [{ name: 'Lever', type: 'PORTAFILTER', style_type: 'ESPRESSO', config: config(2) }],
    BREWS: [{ bean: beanId, method_of_preparation: method, grind_weight: 18, attachments: brew, config: config(3) }],
    SETTINGS: [{ brew_rating: 5 }],
  };
  return zipSync({ 'Beanconqueror.json': strToU8(JSON.stringify(json)) });
}
