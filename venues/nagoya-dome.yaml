name: バンテリンドーム ナゴヤ | Vantelin Dome Nagoya
reading: ばんてりんどーむなごや
aliases: [バンテリンドーム, バンテリン, ナゴヤドーム, 名古屋ドーム, なごやどーむ, ナゴド, ナゴヤD, Nagoya Dome]
city: 名古屋・東区 | Higashi, Nagoya
kind: baseball
dataVersion: 1
fingerprints: ['e25b0b196bca']

ticket:
  example: 1塁側 2階 20通路 21R列 387番
confidence:
  numbering: charted
  heights: estimated
  asOf: 2026-03
  note: >-
    フィールドシートとアリーナシートの番号は不明です。ボックス席とレストラン席は含みません。高さは推定で、4階と5階の位置は±4mほどです。
    | Seat numbers at field level are unknown, and boxes and the restaurant are left out. Heights are estimates, and the places of levels 4 and 5 are good to about 4 m.
published: { seats: 36778, layout: baseball }
middle: 0,47.5

levels:
  arena: アリーナ | Arena
  2f: 2階 | Level 2 | 1階, 下段, スタンド
  4f: 4階 | Level 4 | プライム・ツイン, Prime Twin
  5f: 5階 | Level 5 | パノラマ, 上段, スタンド, 天井席, Panorama
  field: フィールドシート | Field Seats
  foul: アリーナシート | Foul-line Seats
  wing: ホームランウイング | Home Run Wing
sides:
  first: { words: 1塁側 | 1B side | R側, rowSuffix: R }
  third: { words: 3塁側 | 3B side | L側, rowSuffix: L }
  right: { words: 'ライトウイング | Right wing | 1塁側, R側', numberPrefix: R }
  left: { words: 'レフトウイング | Left wing | 3塁側, L側', numberPrefix: L }
zones:
  backnet: バックネット裏 | Behind home | ダイヤモンドシート, プラチナシート
  s: 内野指定席S | Infield S | 内野指定席SS
  a: 内野指定席A | Infield A
  b: 内野指定席B | Infield B | 内野指定席C
  panorama-a: パノラマA | Panorama A | パノラマA指定席, パノラマS, パノラマDX
  panorama-b: パノラマB | Panorama B | パノラマB指定席
  outfield: 外野指定席 | Outfield reserved | 外野応援席
  home: ドラゴンズ外野応援席 | Home supporters | ドラゴンズ応援席, 中日応援席, ホーム応援席
  visitor: ビジター外野応援席 | Visiting supporters | ビジター応援席

field:
  fence: -70.7,70.7 -69,76 -42,102 -10,121 0,122 10,121 42,102 69,76 70.7,70.7
  # The padding. In front of the wings a metre of mesh stands on it.
  fenceHeight: 4.8, 2.6 x2, 4.8 x2, 2.6 x2, 4.8
  fenceColour: '#1c4fa0'
  poleHeight: 28
  infield: cutouts
  grass: '#3f9149'
  dirt: '#a65c3c'
  homeDugout: first
  teamColour: '#17479e'

building:
  rim: about 0,47.5 99.6<0 /36 99.6<360
  wallTop: 34
  wallColour: '#b4b8bc'
  floorColour: '#888d93'
  seatColour: '#2c62b5'
  roof: { shape: dome, pattern: triangles, eave: 34, apex: 64.3, colour: '#a9afb6', lineColour: '#eceef0', crown: { share: 0.3, colour: '#e9f0f5' } }

# The bowl is a circle of 5° blocks. Each owns a band of 20 numbers, which grow away from home. Rows are
# whole rings, so the front row is 16 behind home, 1 along the lines and 26 in the outfield.
stands:
  - name: 2階 front
    level: 2f
    side: first
    edge: about 0,47.5 54.3<0 /34 54.3<170 54.3<172.5
    height: 1.5
    aisleWidth: 0.9
    first: 1..681/20
    firstRow: 16, 15, 14, 12, 9, 5, 3, 1 x10, 4, 7, 11, 17, 26 x14
    gate: 1 x5, 1 8 x3, 8 x8, 7 8 x5, 7 x7, 6 7 x7
    aisle: 11..27 each 2, 27
    zone: backnet x3, backnet s x2, s x4, s a x4, a x2, a b x3, b x4, b outfield home, outfield home x12
    supporters: '- x23, home x12'
    bands:
      - rows: 1-4
        rise: 0.15
        seats: 8
        omit: { 1: 141-143 323-328, 2: 327-328, 3: 121-123, 4: 344-348 }
      - rows: 5-11
        rise: 0.15
        seats: 9
        omit: { 5: 101-107 347-349, 6: 101-103, 7: 101 363-369, 8: 365-369, 9: 81-82 89 368-369, 10: 81 89, 11: 382-389 }
      - rows: 12-19
        rise: 0.15
        seats: 10 x4, 10*7 11, 9 10*7 x15, 10 x15
        omit: { 12: 61-63 70 384-389, 13: 386-390, 14: 41-44 389-390, 15: 21-26, 17: 402-410, 18: 404-410, 19: 406-410 }
      - { rows: 20-24, rise: 0.15, walkway: 1, seats: 11, omit: { 20: 408-411, 21: 410-411 } }
      - { rows: 25-34, height: 5.2, rise: 0.35, walkway: 1.2, seats: '12*6 13*4 x13, 12*6 13 14*3 x2, 12*6 13*4 x6, 13, 16, 13 x9, 13*5 14*4 x2, 6', omit: { 26-34: 447-450 } }
    copies:
      - flip: x
        skip: 35
        side: third
        gate: 1 x5, 1 2 x3, 2 x8, 2 3 x5, 3 x7, 3 4 x7
        aisle: 31..47 each 2, 47
        zone: backnet x3, backnet s x2, s x4, s a x4, a x2, a b x3, b x4, b outfield visitor, outfield visitor x5, outfield visitor home x7
        supporters: '- x23, visitor x6, - x6'

  # From row 35 up, the first block lies astride the axis and belongs to R.
  - name: 2階 rear
    level: 2f
    side: first
    edge: about 0,47.5 83.7<-2.5 /35 83.7<172.5
    rows: 35-48
    height: 8.9
    rise: 0.35
    depth: 0.85
    aisleWidth: 0.9
    add: 0..680/20
    seats: 14 x24, 15 x8, 15*6 16*3, 15 x2
    lastRow: 40 x3, 45, 47 x3, 48 x4, 47 x21, 43, 40 x2
    tag: (in, in inner) x12, (out, out outer) x5, out
    omit: { inner/35-38: 5-10, outer/35-38: 5-11, in/46-48: 1 13-14, out/46-48: 1-2 14-15 }
    gate: 1 x5, 1 8 x3, 8 x8, 7 8 x5, 7 x7, 6 7 x7
    aisle: 11..27 each 2, 27 & 11, 11..27 each 2
    zone: backnet x3, backnet s x2, s a x6, a x2, a b x5, b x5, outfield home x12
    supporters: '- x23, home x12'
    copies:
      - flip: x
        skip: 1
        side: third
        lastRow: 40 x3, 45, 47 x5, 48 x2, 47 x6, 43 x3, 47 x12, 43, 40 x2
        gate: 1 x5, 1 2 x3, 2 x8, 2 3 x5, 3 x7, 3 4 x7
        aisle: 31..47 each 2, 47 & 31, 31..47 each 2
        zone: backnet x3, backnet s x2, s a x6, a x2, a b x5, b x5, outfield visitor x5, outfield visitor home x7
        supporters: '- x23, visitor x6, - x6'

  # Each number is a box for two.
  - name: プライム・ツイン
    level: 4f
    side: first
    edge: about 0,47.5 88.6<63.5 88.6<67.5 /14 88.6<137.5 88.6<140.5
    rows: 1-4
    height: 18
    rise: 0.45
    depth: 1.3
    thickness: 0.9
    seatWidth: 1.6
    first: +
    seats: 3, 4 x14, 2
    colour: '#9db83f'
    copies: [{ flip: x, side: third }]

  - name: 5階
    level: 5f
    side: first
    edge: about 0,47.5 87.6<-2.5 /29 87.6<142.5
    height: 23
    rise: 0.55
    depth: 0.85
    thickness: 1.2
    aisleWidth: 0.9
    add: 0..560/20
    lastRow: 61 x9, 58 x2, 61 x15, 58 x2, 55
    tag: in, in inner, (in x3, in inner, in, in inner) x3, in x3, out outer, out, out outer, out x3
    omit: { inner/54-56: 6-10, outer/54-56: 6-11, in/60-61: 1 14-15, out/60-61: 1-2 15-16 }
    gate: 1 x5, 1 8 x3, 8 x8, 7 8 x5, 7 x8
    aisle: 51 x3, 52..58 each 3, 59 x5 & 51 x4, 52..58 each 3, 59 x4
    zone: backnet panorama-a x5, panorama-a x7, panorama-a panorama-b x10, panorama-b outfield x7
    bands:
      - { rows: 51-53, walkway: 1.25, seats: '14 x23, 15 x5, 13' }
      - { rows: 54-61, height: 25.2, seats: '15 x23, 16 x5, 13' }
    copies:
      - flip: x
        skip: 1
        side: third
        lastRow: 61 x26, 58 x2, 55
        gate: 1 x5, 1 2 x3, 2 x8, 2 3 x5, 3 x8
        aisle: 71 x3, 72..78 each 3, 79 x5 & 71 x4, 72..78 each 3, 79 x4

  - name: ホームランウイング
    level: wing
    side: right
    layouts: baseball
    edge: 62,82.8 58.8,85.9 50,94.4 42,102.1 34.7,106.4 27.4,110.8 24.4,112.5
    setback: 0.5
    rows: A-C
    height: 2.1
    rise: 0.3
    depth: 0.85
    seatWidth: 0.55
    aisleWidth: 0.5
    align: start
    first: 1, 21, -, 41, 55, 71
    seats: 6, 18, -, 14 12 12, 8, 6
    firstRow: B, A x4, B
    lastRow: C x4, B x2
    omit: { B-C: 29-30 }
    copies: [{ flip: x, side: left, seats: '6, 18, -, 14 12 12, 16 12, -' }]

  - name: フィールドシート
    level: field
    side: first
    layouts: baseball
    knownTo: block
    edge: about 0,47.5 52.3<47 /4 52.3<74
    rows: 1-2
    height: 0.1
    rise: 0.2
    depth: 0.9
    seatWidth: 0.6
    first: +
    seats: 8
    copies: [{ flip: x, side: third }]

  - name: アリーナシート
    level: foul
    side: first
    layouts: baseball
    knownTo: block
    edge: 49,35.6 51,43 55.4,50.6
    rows: 1-2
    height: 0.1
    rise: 0.2
    first: +
    seats: 14, 13 14
    copies: [{ flip: x, side: third }]

solids:
  - { name: main screen, kind: screen, colour: '#20242c', main: true, along: '-17.8,138 17.8,138', bottom: 22.5, top: 32.8, depth: 1 }
  - { name: screen wings, kind: screen, colour: '#20242c', along: '18,138 50.8,124.4', bottom: 22.5, top: 32.8, depth: 1, copies: [flip: x] }
  - { name: screen behind home, kind: screen, colour: '#20242c', along: '-8,-48 8,-48', bottom: 31.6, top: 35.6, depth: 0.6 }
  - { name: batter's eye, kind: wall, colour: '#1c4fa0', along: 'about 0,47.5 75<172.6 /3 75<187.4', top: 5>11.5, depth: 14 }
  - { name: camera deck, kind: wall, colour: '#1c4fa0', along: 'about 0,47.5 75<187.4 /2 75<189.9', top: 5>8.5, depth: 8.5 }
  - { name: old outfield wall, kind: wall, colour: '#1c4fa0', along: 'about 0,47.5 74.9<105 /13 74.9<170 74.9<172.5', top: 5.3, depth: 0.3, copies: [flip: x] }
  - { name: wing decks, kind: ground, colour: '#6f7984', along: &wing '69,76 42,102 10,121', setback: 0.2, depth: 7, top: 2, copies: [flip: x] }
  - { name: wing mesh, kind: net, colour: '#2a2f33', along: *wing, depth: 0.05, bottom: 2.6, top: 3.6, layouts: baseball, copies: [flip: x] }
  - { name: fence ribbons, kind: ribbon, colour: '#4aa3ff', along: *wing, setback: -0.12, depth: 0.1, bottom: 1.15, top: 2.4, layouts: baseball, copies: [flip: x] }
  - { name: footing of the ring, kind: ground, colour: '#888d93', along: 'about 0,47.5 88<0 /24 88<360', top: 9.6>12.8, depth: 9 }
  - { name: wall behind 2階, kind: wall, colour: '#9aa0a7', along: 'about 0,47.5 96.2<2.5 /36 96.2<362.5', top: 26, depth: 3 }
  - { name: suites, kind: suites, colour: '#7d858f', along: 'about 0,47.5 89.5<-62.5 /25 89.5<62.5', bottom: 17.6, top: 21, depth: 6 }
  - { name: restaurant and boxes, kind: suites, colour: '#6f7984', along: 'about 0,47.5 91.5<143 /10 91.5<217', bottom: 15.5, top: 22.3, depth: 4.5 }
  - { name: upper ribbon, kind: ribbon, colour: '#2f7bff', along: 'about 0,47.5 87.4<62.5 /16 87.4<142.5', bottom: 21.9, top: 22.9, depth: 0.15, copies: [flip: x] }
  - { name: backstop net, kind: net, colour: '#2a2f33', along: &backstop 'about 0,47.5 65.9<0 65.1<5 64.3<10 62.7<15 60.3<20', depth: 0.05, bottom: 3, top: 13, layouts: baseball, copies: [flip: x] }
  - { name: backstop wall, kind: fence, colour: '#1c4fa0', along: *backstop, depth: 0.3, top: '3.8, 3.7, 3.5, 3.2, 2.8', copies: [flip: x] }
  - name: infield nets
    kind: net
    colour: '#2a2f33'
    along: about 0,47.5 60.3<20 57.2<25 54.2<35 /10 54.2<85 58.8<95 62<100 66.8<105
    depth: 0.05
    bottom: 1.5
    top: 6
    layouts: baseball
    copies: [flip: x]
  - { name: field seat nets, kind: net, colour: '#2a2f33', along: '37.6,12.2 45,22.6 48.6,35.6 50.6,43.2 55,50.9', depth: 0.05, top: 3, layouts: baseball, copies: [flip: x] }
  - { name: dugouts, kind: dugout, colour: '#1c4fa0', along: '22.6,-3 34.4,9.6', depth: 2, top: 1.7, layouts: baseball, copies: [flip: x] }
  - { name: roof lights, kind: lights, colour: '#3a3f47', at: 'about 0,47.5 76<25 /6 76<139', width: 14, depth: 1.5, bottom: 42, top: 44, copies: [flip: x] }

layouts:
  - { id: baseball, type: baseball }
  - id: end
    type: concertEnd
    stage: { front: '0,98', width: 62, depth: 16, deck: 2.2, truss: 23, towers: '-27,28 27,28' }
    closeBeyond: 87
    floor: &floor
      level: arena
      front: 0,93
      bands: [A1..A17, B1..B17, C1..C17, D1..D15, E1..E13, F1..F11, G1..G7]
      rows: 15
      seats: 12
      seatWidth: 0.46
      depth: 0.8
      aisleWidth: 1.1
      gate: 2 8
  - id: centre
    type: concertCenter
    stage: { front: '0,38', width: 24, depth: 24, deck: 2.2, truss: 26 }
    floor: { <<: *floor, front: '0,98' }

anchors:
  - level: 2f
    side: first
    seats:
      {
        n1: '0,-19',
        n61: '17,-15',
        n101: '26,-8',
        n161: '35,6',
        n241: '47,20',
        n321: '54,38',
        n361: '60,47',
        n401: '66,59',
        n421: '73,67',
        n481: '66,85',
        n541: '54,101',
        n601: '38,113',
        n681: '13,122',
        r21 n387: '70,57',
      }
  - { level: 2f, side: third, seats: { r30 n464: '-71,83' } }
  - level: 5f
    side: first
    within: 4
    seats: { n7: '0,-40', n81: '26,-36', n141: '47,-27', n221: '70,-6', n281: '81,14', n341: '87,36', n401: '87,59', n461: '81,81', n521: '70,101', n573: '54,117' }

sources:
  - Dimensions, https://buraizu.xyz/2017/05/07/野球場に行こう-その４/
  - The 2026 fence and seats, https://baseball.fromation.co.jp/?p=105626 and https://www.daily.co.jp/baseball/2025/08/26/0019394190.shtml
  - Blocks, rows and plan, LiveWalker's seat chart of 2026-03-30, https://www.livewalker.com/
  - Row lengths, the numbers of the wings and of 4階, and the places of gates, https://github.com/chiq7/seat-navi
  - Ticket form and seat classes, https://toyokeizai.net/articles/-/48032
  - Screens, https://yougoshu.com/all/nagoyadome
  - Concert floor, https://livekiti.com/ナゴヤドームアリーナ座席表見え方/
  - The extent of each seat class, and the blocks that each gate serves, are estimates
