import type { Coordinates, IslandName } from './islands';

export interface Town extends Coordinates {
  name: string;
}

/** Coordinates from GeoNames (geonames.org, CC BY 4.0). Santa Luzia is uninhabited. */
export const TOWNS: Record<IslandName, readonly Town[]> = {
  'Santo Antão': [
    { name: 'Porto Novo', latitude: 17.02, longitude: -25.065 },
    { name: 'Ribeira Grande', latitude: 17.183, longitude: -25.065 },
    { name: 'Ponta do Sol', latitude: 17.202, longitude: -25.092 },
    { name: 'Pombas', latitude: 17.15, longitude: -25.02 },
    { name: 'Janela', latitude: 17.12, longitude: -24.986 },
    { name: 'Garça de Cima', latitude: 17.114, longitude: -25.165 },
  ],
  'São Vicente': [
    { name: 'Mindelo', latitude: 16.89, longitude: -24.98 },
    { name: 'São Pedro', latitude: 16.829, longitude: -25.066 },
    { name: 'Salamansa', latitude: 16.903, longitude: -24.944 },
    { name: 'Calhau', latitude: 16.852, longitude: -24.867 },
  ],
  'Santa Luzia': [],
  'São Nicolau': [
    { name: 'Ribeira Brava', latitude: 16.616, longitude: -24.298 },
    { name: 'Tarrafal de São Nicolau', latitude: 16.566, longitude: -24.358 },
  ],
  Sal: [
    { name: 'Espargos', latitude: 16.755, longitude: -22.945 },
    { name: 'Santa Maria', latitude: 16.598, longitude: -22.905 },
    { name: 'Palmeira', latitude: 16.758, longitude: -22.983 },
  ],
  'Boa Vista': [
    { name: 'Sal Rei', latitude: 16.176, longitude: -22.917 },
    { name: 'Rabil', latitude: 16.13, longitude: -22.887 },
  ],
  Maio: [
    { name: 'Vila do Maio', latitude: 15.138, longitude: -23.212 },
    { name: 'Calheta', latitude: 15.23, longitude: -23.214 },
  ],
  Santiago: [
    { name: 'Praia', latitude: 14.932, longitude: -23.513 },
    { name: 'Assomada', latitude: 15.1, longitude: -23.683 },
    { name: 'Tarrafal', latitude: 15.279, longitude: -23.752 },
    { name: 'Cidade Velha', latitude: 14.915, longitude: -23.605 },
    { name: 'Pedra Badejo', latitude: 15.137, longitude: -23.531 },
    { name: 'São Domingos', latitude: 15.024, longitude: -23.562 },
    { name: 'Calheta de São Miguel', latitude: 15.186, longitude: -23.592 },
    { name: 'Picos', latitude: 15.084, longitude: -23.632 },
    { name: 'João Teves', latitude: 15.067, longitude: -23.589 },
    { name: 'Ribeira da Barca', latitude: 15.137, longitude: -23.759 },
    { name: 'Rincão', latitude: 15.061, longitude: -23.765 },
    { name: 'Chão Bom', latitude: 15.256, longitude: -23.739 },
    { name: 'Ribeira da Prata', latitude: 15.229, longitude: -23.745 },
    { name: 'Rui Vaz', latitude: 15.035, longitude: -23.6 },
    { name: 'São Francisco', latitude: 14.979, longitude: -23.493 },
  ],
  Fogo: [
    { name: 'São Filipe', latitude: 14.896, longitude: -24.496 },
    { name: 'Igreja', latitude: 15.033, longitude: -24.333 },
    { name: 'Cova Figueira', latitude: 14.891, longitude: -24.293 },
    { name: 'Relva', latitude: 14.977, longitude: -24.298 },
    { name: 'Queimada Guincho', latitude: 15.041, longitude: -24.334 },
  ],
  Brava: [{ name: 'Nova Sintra', latitude: 14.871, longitude: -24.696 }],
};
