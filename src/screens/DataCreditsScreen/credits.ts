export interface Credit {
  name: string;
  description: string;
  url: string;
}

export const CREDIT_GROUPS: {title: string; credits: Credit[]}[] = [
  {
    title: 'Places and cities',
    credits: [
      {
        name: 'OpenStreetMap',
        description: '© OpenStreetMap contributors, Open Database Licence',
        url: 'https://www.openstreetmap.org/copyright',
      },
      {
        name: 'Acceslibre',
        description: 'Access facts for France, Licence Ouverte 2.0',
        url: 'https://acceslibre.beta.gouv.fr',
      },
      {
        name: 'GeoNames',
        description: 'City names and positions, Creative Commons Attribution 4.0',
        url: 'https://www.geonames.org',
      },
    ],
  },
  {
    title: 'Pictures and type',
    credits: [
      {
        name: 'Fluent Emoji',
        description: '© Microsoft Corporation, MIT Licence',
        url: 'https://github.com/microsoft/fluentui-emoji',
      },
      {
        name: 'Material Design Icons',
        description: 'Pictogrammers, Apache Licence 2.0',
        url: 'https://pictogrammers.com/library/mdi/',
      },
      {
        name: 'Pretendard',
        description: '© Kil Hyung-jin, SIL Open Font Licence 1.1',
        url: 'https://github.com/orioncactus/pretendard',
      },
    ],
  },
];
