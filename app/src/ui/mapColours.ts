// For plots on an aerial picture, which is the same by night as by day.

/** Clear is blue, since many cannot tell green from red, and fields are green. */
export const stateColours = { stop: '#FF3B30', look: '#FFD60A', clear: '#4CC9F0', none: '#E5E5E5' };

export const cropColours = ['#FFD60A', '#4CC9F0', '#FF7AC6', '#7CF29A', '#FF8A1F', '#B69CFF'];

export const pickingColours = { ticked: '#FFD600', open: '#FFFFFF', plot: '#4FC3F7' };
