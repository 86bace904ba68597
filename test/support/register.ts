// Invented entries in the form of the ministry's file.

export function aRegisterUse(fields = {}) {
  return {
    Cultivo: 'Tomate',
    Agente: 'Pulgones',
    Dosis_Min: 1,
    Dosis_Max: 2,
    'Unidad Medida dosis': 'l/ha',
    'Plazo Seguridad': '7',
    Aplicaciones: '2',
    IntervaloAplicaciones: '',
    CondicionamientoEspecifico: '',
    TipoUsuario: '',
    Ambito: '',
    SistemaCultivo: '',
    ...fields,
  };
}

export function aRegisterProduct({
  uses = [aRegisterUse()],
  substance = 'AZUFRE',
  ...fields
} = {}) {
  return {
    DATOSPRODUCTO: {
      Num_Registro: '10001',
      Nombre: 'MUESTRA',
      Estado: 'Vigente',
      Fecha_Caducidad: '2030/01/31',
      Condicionamiento: '',
      ...fields,
    },
    COMPOSICION: [{ 'Nombre Sustancia': substance }],
    USOS: uses,
  };
}

export function registerBytes(products) {
  return Buffer.from(JSON.stringify({ Productos: products }));
}
