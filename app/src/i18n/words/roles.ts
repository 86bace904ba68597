const en = {
  notAllowed: 'Your access to this farm does not allow that change. Ask its owner.',
  guestUntil: 'You are a guest until {{day}}. You can read and export.',
  onlyOwn: 'Someone else entered this. You can change only your own entries.',
  noPlotsText: 'The owner or an advisor adds the plots. They will show here.',
  sowingKeepsCrop: 'The plot keeps its crop until the owner or an advisor changes it.',
  countedByOther: 'Someone else counted {{name}} on that day. Leave it blank, or change the date.',
  keepTheirs:
    'Someone else saved this first, and only their version can be kept. Share yours with them first, so that it is not lost.',
  shareMine: 'Share my version',
};

const es: typeof en = {
  notAllowed: 'Tu acceso a esta explotación no permite ese cambio. Pídeselo a su titular.',
  guestUntil: 'Tienes acceso de invitado hasta el {{day}}. Puedes consultar y exportar.',
  onlyOwn: 'Lo anotó otra persona. Solo puedes cambiar lo que anotes tú.',
  noPlotsText: 'Las parcelas las añade el titular o un asesor. Aparecerán aquí.',
  sowingKeepsCrop: 'La parcela mantiene su cultivo hasta que lo cambie el titular o un asesor.',
  countedByOther: 'Otra persona ya contó {{name}} ese día. Déjala en blanco o cambia la fecha.',
  keepTheirs:
    'Otra persona lo guardó antes, y solo se puede conservar su versión. Envíale primero la tuya, para que no se pierda.',
  shareMine: 'Compartir mi versión',
};

export const roles = { en, es };
