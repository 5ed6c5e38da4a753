/** Each `draw` function returns the SVG content of one frame at `time`, in seconds. */

function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('')
}

function drawSky(stopColors: string[]): string {
  const stops = stopColors.map(
    (color, index) => `<stop offset="${index / (stopColors.length - 1)}" stop-color="${color}"/>`
  )
  return `<linearGradient id="sky" x2="0" y2="1">${stops.join('')}</linearGradient>
    <rect width="100%" height="100%" fill="url(#sky)"/>`
}

/** Fills the frame below a sine curve: a wave or a hill. */
function drawRidge(
  y: number,
  amplitude: number,
  wavelength: number,
  phase: number,
  color: string
): string {
  const points = repeatShape(161, (index) => {
    const x = index * 8
    return `${x},${y + amplitude * Math.sin((2 * Math.PI * x) / wavelength + phase)} `
  })
  return `<polygon points="${points} 1280,1280 0,1280" fill="${color}"/>`
}

function drawCloud(x: number, y: number, opacity: number): string {
  return `<g transform="translate(${x} ${y})" fill="#fff" opacity="${opacity}">
    <rect width="220" height="48" rx="24"/><circle cx="80" r="44"/><circle cx="140" cy="8" r="34"/></g>`
}

function drawBalloon(x: number, y: number, scale: number, color: string): string {
  const envelope = 'M-24 130C-50 90-110 50-110-20a110 110 0 0 1 220 0C110 50 50 90 24 130z'
  return `<g transform="translate(${x} ${y}) scale(${scale})">
    <path d="M-22 130l6 34M22 130l-6 34" stroke="#6b4226" stroke-width="3"/>
    <rect x="-20" y="160" width="40" height="30" rx="6" fill="#8a5a36"/>
    <path d="${envelope}" fill="${color}"/>
    <path d="${envelope}" fill="#fff6e5" transform="scale(0.64 1)"/>
    <path d="${envelope}" fill="${color}" transform="scale(0.26 1)"/></g>`
}

export function drawSunset(time: number): string {
  const sunY = 330 + time * 12
  return `${drawSky(['#43307a', '#e8618c', '#ffc670', '#ffc670'])}
    <circle cx="720" cy="${sunY}" r="170" fill="#fff1c2" opacity="0.2"/>
    <circle cx="720" cy="${sunY}" r="115" fill="#fff1c2"/>
    ${drawCloud(120 + time * 10, 150, 0.25)}${drawCloud(930 + time * 6, 230, 0.3)}
    ${drawRidge(470, 5, 180, time, '#8a5fa8')}
    <g transform="translate(${330 + time * 70} 520) rotate(${3 * Math.sin(time * 2)})" fill="#231a4a">
      <path d="M-95-18H100L68 26H-70zM-6-30V-230L-92-30zM6-30V-190L84-30z"/></g>
    ${drawRidge(535, 9, 260, -time * 1.6, '#5c4a96')}
    ${drawRidge(600, 13, 340, time * 1.4, '#3b357a')}
    ${drawRidge(668, 16, 440, -time * 1.2, '#24245a')}`
}

export function drawBalloons(time: number): string {
  return `${drawSky(['#2f9be6', '#a5e1fa', '#fff4d6'])}
    ${drawCloud(20 + time * 16, 240, 0.85)}${drawCloud(480 - time * 12, 720, 0.7)}
    ${drawBalloon(590, 480 - time * 26, 0.6, '#f5a623')}
    ${drawBalloon(120, 860 - time * 34, 0.5, '#7b61d9')}
    ${drawRidge(1040, 44, 760, 1, '#8fd19a')}
    ${drawBalloon(350 + 14 * Math.sin(time), 630 - time * 52, 1.45, '#f2545b')}
    ${drawRidge(1130, 50, 900, 4, '#52b27c')}
    ${drawRidge(1220, 36, 700, 0, '#2b8a66')}`
}

export function drawCampfire(time: number): string {
  const stars = repeatShape(
    60,
    (
      index
    ) => `<circle cx="${(index * 277) % 720}" cy="${(index * index * 53) % 400}" r="2" fill="#fff"
      opacity="${0.55 + 0.4 * Math.sin(time * 3 + index)}"/>`
  )
  const trees = repeatShape(
    10,
    (index) =>
      `<path d="M${index * 80 - 50} 520l50 ${-150 - ((index * 47) % 80)}L${index * 80 + 50} 520z" fill="#0f2f42"/>`
  )
  const flames = ['#f2542d', '#ff9f1c', '#ffe66d'].map((color, index) => {
    const tipX = 20 * Math.sin(time * 7 + index * 2)
    const tipY = -240 + 18 * Math.sin(time * 11 + index)
    return `<path d="M0 0C-130 0-90-130 ${tipX} ${tipY}C70-130 140 0 0 0z" fill="${color}"
      transform="translate(360 590) scale(${1 - index * 0.28})"/>`
  })
  const sparks = repeatShape(9, (index) => {
    const age = (time * 0.4 + index / 9) % 1
    return `<circle cx="${360 + 70 * age * Math.sin(index * 5 + time)}" cy="${420 - age * 260}" r="3.5"
      fill="#ffc670" opacity="${1 - age}"/>`
  })
  return `${drawSky(['#0d1b3e', '#1f5673', '#2a7f8e'])}${stars}
    <circle cx="570" cy="140" r="46" fill="#fdf3d0"/>${trees}
    ${drawRidge(505, 10, 800, 0, '#0a2130')}
    <ellipse cx="360" cy="605" rx="${240 + 8 * Math.sin(time * 9)}" ry="64" fill="#ff9f1c" opacity="0.16"/>
    ${flames.join('')}${sparks}
    <path d="M265 620L455 580M265 580L455 620" stroke="#7a4726" stroke-width="30" stroke-linecap="round"/>`
}
