/**
 * Municipal sports grounds in Bologna, loaded on first start.
 * The facts come from "Impianti sportivi comunali" by the Comune di Bologna, CC BY 4.0; see docs/pitches.md.
 */
export const STARTER_PITCHES = [
  { name: 'Campo Alberto Mario', address: 'Piazzale Atleti Azzurri d’Italia', latitude: 44.4633, longitude: 11.3802, sports: ['soccer'] },
  { name: 'Campo Savena', address: 'Via della Torretta 12/5', latitude: 44.4998, longitude: 11.365, sports: ['soccer'] },
  { name: 'Centro Sportivo Arcoveggio', address: 'Via di Corticella 180/4', latitude: 44.53, longitude: 11.3518, sports: ['soccer'] },
  { name: 'Centro Sportivo Aretusi', address: 'Via Aretusi 11', latitude: 44.5083, longitude: 11.2874, sports: ['soccer'] },
  { name: 'Centro Sportivo Baratti', address: 'Piazzale Baldi 1', latitude: 44.5007, longitude: 11.347, sports: ['futsal', 'basketball', 'volleyball'] },
  { name: 'Centro Sportivo Barca', address: 'Via Sanzio 6', latitude: 44.4926, longitude: 11.2814, sports: ['soccer', 'multi'] },
  { name: 'Centro Sportivo Bernardi', address: 'Via degli Orti 60', latitude: 44.4775, longitude: 11.3749, sports: ['soccer', 'basketball', 'volleyball'] },
  { name: 'Centro Sportivo Bonzi', address: 'Via Carlo Carli 60', latitude: 44.4787, longitude: 11.3991, sports: ['soccer'] },
  { name: 'Centro Sportivo Casteldebole', address: 'Via Giovanni Bottonelli 11', latitude: 44.5018, longitude: 11.2815, sports: ['soccer'] },
  { name: 'Centro Sportivo Cavina', address: 'Via Biancolelli 36', latitude: 44.5224, longitude: 11.2729, sports: ['soccer'] },
  { name: 'Centro Sportivo Cerè', address: 'Via Torino 2', latitude: 44.4721, longitude: 11.3784, sports: ['soccer'] },
  { name: 'Centro Sportivo Dario Lucchini', address: 'Via Andrea Costa 167/2', latitude: 44.4945, longitude: 11.3131, sports: ['soccer'] },
  { name: 'Centro Sportivo Fossolo', address: 'Via Carlo Marx 3', latitude: 44.4853, longitude: 11.388, sports: ['soccer'] },
  { name: 'Centro Sportivo Giorgio Fassa', address: 'Via Bertini 9/1', latitude: 44.508, longitude: 11.371, sports: ['soccer'] },
  { name: 'Centro Sportivo La Dozza', address: 'Via Romita 2/7', latitude: 44.5284, longitude: 11.3675, sports: ['soccer', 'futsal'] },
  { name: 'Centro Sportivo Lelli', address: 'Via Emilia Ponente 313', latitude: 44.5118, longitude: 11.2903, sports: ['soccer'] },
  { name: 'Centro Sportivo Pilastro', address: 'Via Luigi Pirandello 11', latitude: 44.5117, longitude: 11.3883, sports: ['soccer', 'multi'] },
  { name: 'Centro Sportivo Pizzoli', address: 'Via Zanardi 228', latitude: 44.5246, longitude: 11.3171, sports: ['soccer'] },
  { name: 'Centro Sportivo Pontelungo', address: 'Via Agucchi 121/2', latitude: 44.5117, longitude: 11.2992, sports: ['soccer'] },
  { name: 'Centro Sportivo Tamburini', address: 'Via Scandellara 52/2', latitude: 44.4983, longitude: 11.3842, sports: ['soccer', 'futsal'] },
  { name: 'Centro Sportivo Vasco de Gama', address: 'Via Vasco de Gama 20', latitude: 44.5222, longitude: 11.3277, sports: ['soccer', 'futsal'] },
  { name: 'Palestra Corticella', address: 'Via Verne 23', latitude: 44.545, longitude: 11.36, sports: ['multi'] },
];
