name: 京セラドーム大阪 | Kyocera Dome Osaka
reading: きょうせらどーむおおさか
aliases: [京セラドーム, 京セラ, 京セラD, 大阪ドーム, おおさかどーむ, Kyocera Dome, Osaka Dome]
city: 大阪・西区 | Nishi, Osaka
kind: baseball
dataVersion: 1
fingerprints: ['434197de4e7f']

ticket:
  example: 三塁側 上段 1列 181番
confidence:
  numbering: charted
  heights: estimated
  asOf: 2026-10
  note: >-
    下段と上段の列・番号は公式の座席検索に基づきます。大商大シートの番号とビスタルームの部屋の位置は不明です。高さは推定で、上段の位置は±4mほどです。
    | Rows and numbers in both tiers follow the official seat finder. Field seat numbers and the places of the Vista Rooms are unknown. Heights are estimates, and the upper tier's place is good to about 4 m.
published: { seats: 36220, layout: baseball }
middle: 0,45

levels:
  arena: アリーナ | Arena
  lower: 下段 | Lower tier | 1階, スタンド, Lower
  upper: 上段 | Upper tier | 2階, 5階, スタンド, 天井席, Upper
  field: 大商大シート | Field Seats | 大商大, フィールドシート, 大商大シートS, 大商大シートA, 大商大シートB
  6f: ビスタ6階 | Vista 6F | 6階, ビスタ, ビスタルーム, バルコニー
  7f: ビスタ7階 | Vista 7F | 7階, ビスタ, ビスタルーム, バルコニー
  8f: ビスタ8階 | Vista 8F | 8階, ビスタ, ビスタルーム, バルコニー
sides:
  first: 一塁側 | 1B side | 1塁側
  third: 三塁側 | 3B side | 3塁側
  centre: 中央 | Centre
zones:
  backnet: バックネット裏 | Behind home | ネット裏指定席, ネット裏特別指定席, エクセレント指定席
  upper-centre: 上段中央指定席 | Upper centre reserved | 中央, 上段中央, 上段中央自由席
  view: ビュー指定席 | View Seat | ライブ指定席, SS指定席
  s: 内野指定席S | Reserved S
  a: 内野指定席A | Reserved A
  b: 内野指定席B | Reserved B | バリュー指定席
  c: 内野指定席C | Reserved C
  outfield: 外野指定席 | Outfield reserved | 外野自由席
  home: オリックス応援席 | Home supporters | バファローズ応援席, ホーム応援席
  visitor: ビジター応援席 | Visiting supporters | ビジター外野指定席, ビジター専用応援席

field:
  fence: about 0,45 75.2<250 /2 76.4<240 /12 77<180 /12 76.4<120 /2 75.2<110
  fenceHeight: 4.2
  fenceColour: '#1c2f5e'
  poleHeight: 30
  infield: cutouts
  grass: '#3d8c48'
  dirt: '#9c5a3e'
  homeDugout: first
  teamColour: '#1d2b55'

building:
  rim: about 0,45 94<0 /36 94<360
  wallTop: 41
  wallColour: '#aeb3b8'
  floorColour: '#868b91'
  seatColour: '#27407c'
  roof: { shape: dome, pattern: rings, eave: 41, apex: 72, colour: '#c6cacf', lineColour: '#747b85', crown: { share: 0.2, colour: '#eef1f2' } }

# The bowl is a true circle of 5° blocks. Each owns a band of 20 numbers, which grow away from home.
stands:
  # The bow-shaped stands along the foul lines. The wall cuts their front rows on the slant.
  - name: 下段 front
    level: lower
    side: first
    edge: about 0,45 49.6<13 49.6<15 /17 49.6<100 /3 49.6<107.8
    height: 1.5
    aisleWidth: 0.9 x18, 0.9 0, 0 0.9, 0.9 0
    first: 50, 61..401/20, +, 421
    firstRow: O, M x2, I, G, E, B x2, A x2, B x2, C, D, F, H, K, N, 1, 6, 13
    align: centre x18, start x3
    gate: 3 x2, 2 3 x3, 2 x2, 1 2 x3, 1 x2, 1 14 x2, 14 x4, 13 14 x3
    aisle: 11 x2, 10..3 each 2, 2 x3 & 11 x3, 10..3 each 2, 3, 2
    zone: view s x5, view s a x4, a x3, a b x3, b x6
    bands:
      - rows: A-P
        rise: 0.15
        depth: 0.78
        walkway: 1.22
        seats: 3, 9 x7, 6*5 7*6 8*5, 8*5 9*6 10*5, 9 x8, - x3
        omit:
          B-D: 161-164 188 248 268 288
          B-J: 129 149 169 189 249 269 289 309 329 349
          B: 265-267
          C: 285-287
          D: 303-308
          E: 141-146
          F: 324-328
          G: 121-123
          H: 343-348
          I: 347-348
          I-K: 101-106 109
          K: 364-369
          L: 101 109 368-369
          M: 63-69 81-82 109
          N: 383-389
          O: 50 387-389
      - rows: 1-17
        rise: 0.27
        depth: 0.77
        walkway: 1.21
        seats: '-, 9*2 10*6 11*7 12*2 x3, 10*5 11*7 12*5 x14, 2 3 4 5 6*13, 1 2 2 3 4 5 5 6*5, 2>6'
    copies:
      - flip: x
        side: third
        gate: 4 x2, 4 5 x3, 5 x2, 5 6 x3, 6 x2, 6 7 x2, 7 x4, 7 8 x3
        aisle: 14 x2, 15..22 each 2, 23 x3 & 14 x3, 15..22 each 2, 22, 23

  # 中央 counts one way, from the first-base side to the third.
  - name: 中央 front
    level: lower
    side: centre
    block: A..E
    edge: about 0,45 63.3<15 /5 63.3<-15
    height: 2.2
    first: 1..81/20
    gate: 3 4
    aisle: 11 12, 12, 12 13, 13, 13 14
    zone: backnet
    bands:
      - { rows: 1-4, rise: 0.45, depth: 1.2, walkway: 0.6, seats: 8, seatWidth: 0.65 }
      - { rows: 8-17, height: 4.7, rise: 0.4, depth: 0.77, walkway: 1.2, seats: 12*2 13*2 14*5 15 }

  - name: 中央 rear
    level: lower
    side: centre
    block: F..L
    edge: about 0,45 77.6<17.5 /7 77.6<-17.5
    rows: 18-29
    height: 9
    rise: 0.35
    depth: 0.77
    aisleWidth: 0.8
    add: 0..120/20
    seats: (14, 12*3 13*4 14*5) x3, 14
    omit: { F H J L/18-24: 4-11, F/26-29: 1-2, F/27-28: 3, F H/29: 3-4 10-12, J L/29: 3-5 11-12, L/26-29: 13-14, L/27-28: 12 }
    gate: 3 4
    aisle: 11, 11 12, 12, 12 13, 13, 13 14, 14
    zone: backnet

  # The fixed ring. Its last block, at dead centre, belongs to the third-base side.
  - name: 下段 ring
    level: lower
    side: first
    edge: about 0,45 77.6<17.5 /33 77.6<182.5
    skip: 33
    rows: 18-33
    height: 9
    rise: 0.35
    depth: 0.77
    aisleWidth: 0.8
    add: 80..720/20
    lastRow: 25, 29, 31 x7, 29, 25, 31 x7, 25, 29, 31, 33 x6, 30, 26, 33 x4
    seats: >-
      12*3 13*4 14, 14, (13*3 14*6 15*5, 14*9 15*5) x3, 13*3 14*6 15*5, 14*8 12 11 11 10, 13*3 14*5, 14,
      (13*3 14*6 15*5, 14*9 15*5) x2, 13*3 14*6 15*5, 14*8 12 11 11 10 10 10, 13*3 14*5, 14, 10*2 11*6 12*6,
      (15, 14*6 15*6 16*4) x3, 15*9 13 12 12 10, 14*6 15*3, (15, 14*6 15*6 16*4) x2
    tag: (-, inner) x10, (-, outer) x6, -
    omit: { inner/18-22: 4-11, inner/23-24: 5-10, inner/30-31: 3-12, outer/18: 4-12, outer/19-25: 5-11, outer/31-33: 4-12 }
    gate: 2 3 x3, 2 x2, 1 2 x3, 1 x2, 1 14 x2, 14 x3, 13 14 x3, 13 x4, 12 13 x2, 11 12 x3, 11 x6
    aisle: 10..2 each 2, 1 x3, 36, 35..31 each 2, - & 11, 10..2 each 2, 1 x2, 36..31 each 2
    zone: view s a x6, a b x6, b x6, b outfield x3, outfield home x12
    supporters: '- x21, home x12'
    copies:
      - flip: x
        skip: ''
        side: third
        gate: 4 5 x3, 5 x2, 5 6 x3, 6 x2, 6 7 x2, 7 x3, 7 8 x3, 8 x4, 8 9 10 x2, 9 10 x3, 10 x6
        aisle: 15..23 each 2, 24 x3, 25, 26..30 each 2, 30 & 14, 15..30 each 2
        zone: view s a x6, a b x6, b x6, b outfield visitor x3, outfield visitor x12
        supporters: '- x21, visitor x9, - x3'

  - name: 上段 front
    level: upper
    side: first
    edge: about 0,45 76.6<0 /24 76.6<120 76.6<122 76.6<125 /11 76.6<180
    rows: 1-6
    height: 19
    rise: 0.55
    depth: 0.85
    walkway: 1.4
    thickness: 1.2
    aisleWidth: 0.8 x24, 0.8 0, 0 0.8, 0.8 x11
    first: 1..721/20
    seats: 12 13*5 x11, 13*5 14 x13, 4 5*4 3, 8, 13 14*5 x11
    colour: '#4f86bd'
    gate: 3 x4, 2 3 x3, 2 x2, 1 2 x3, 1 x2, 1 14 x2, 14 x3, 13 14 x3, 13 x4, 12 13 x2, 11 12 x3, 11 x6
    aisle: 55 x5, 54 x3, 53 54, 53 x4, 52 x5, 51 52, 51 x4, 51 66, 66 x4, 65 x4, 64 65, 64 x4
    zone: backnet upper-centre c x5, c x17, c outfield x3, outfield x12
    copies:
      - flip: x
        side: third
        gate: 4 x4, 4 5 x3, 5 x2, 5 6 x3, 6 x2, 6 7 x2, 7 x3, 7 8 x3, 8 x4, 8 9 x2, 9 10 x3, 10 x6
        aisle: 56 x4, 56 57, 57 x3, 58 x4, 58 59, 59 x4, 59 60, 60 x5, 61 x5, 62 x4, 63 x5

  # The same places carry numbers 20 lower on the third-base side, and each side misses a band by the pole.
  - name: 上段 rear
    level: upper
    side: first
    edge: about 0,45 83.1<12.5 /34 83.1<182.5
    skip: 34
    rows: 7-16
    height: 23
    rise: 0.55
    depth: 0.85
    thickness: 1.9
    aisleWidth: 0.8
    add: 60..480/20, 520..740/20
    lastRow: 14 x22, 15 x2, 16 x5, 15, 14, 13 x3
    seats: >-
      14*6 15*2, 14*6 15*2, 14*4 15*4 x2, (15, 14*4 15*4 x3) x3, 15, 14*4 15*4, 15, 14*4 15*4 x2, 11*2 12*6,
      16 x12
    tag: narrow, - x3, (inner, - x3) x3, - x2, inner, - x3, (outer wide, wide x3) x3
    numbers: { wide/7-12: 1-15 }
    omit: { narrow/7-10: 5-10, inner/7-10: 5-11, outer/7-11: 5-11, narrow inner/14: 3-13 }
    colour: '#4f86bd'
    gate: 3, 2 3 x3, 2 x2, 1 2 x3, 1 x2, 1 14 x2, 14 x3, 13 14 x3, 13 x4, 12 13 x2, 11 12 x3, 11 x6
    aisle: 55 x2, 54 x3, 53 54, 53 x4, 52 x5, 51 52, 51 x4, 51 66, 66 x3, 65 x4, 64 65, 64 x5
    zone: backnet upper-centre c x2, c x17, c outfield x3, outfield x12
    copies:
      - flip: x
        skip: ''
        side: third
        add: 40..460/20, 500..720/20
        lastRow: 14 x22, 16 x7, 15, 14, 13 x3
        gate: 4, 4 5 x3, 5 x2, 5 6 x3, 6 x2, 6 7 x2, 7 x3, 7 8 x3, 8 x4, 8 9 x2, 9 10 x3, 10 x6
        aisle: 56 x2, 56 57, 57 x3, 58 x4, 58 59, 59 x4, 59 60, 60 x5, 61 x4, 62 x4, 63 x5

  # Behind home the rear is one row, and the sides part 3° toward third base.
  - name: 上段 behind home
    level: upper
    side: third x2, first x3
    edge: about 0,45 83.1<-12.5 83.1<-7.5 83.1<-3 83.1<2.5 /2 83.1<12.5
    rows: 7
    height: 23
    rise: 0.55
    depth: 0.85
    thickness: 1.9
    aisleWidth: 0.8 0, 0 0.8, 0.8 0, 0 0.4, 0.8
    numbering: against x2, along x3
    first: 14, 1, 1, 19, 41
    seats: 14, 13, 18, 16, 15
    colour: '#4f86bd'
    gate: 3 4
    aisle: 56 x2, 55 x3
    zone: backnet upper-centre

  - name: 大商大シート
    level: field
    side: first
    layouts: baseball
    knownTo: row
    block: FA x2, FB x2
    edge: 32.6,10.8 /2 42.4,24.6 /2 52.4,45.6
    rows: 1-3
    lastRow: 2 x2, 3 x2
    height: 0.2
    rise: 0.2
    seatWidth: 0.6
    first: 1, +, 1, +
    gate: 1
    copies: [{ flip: x, side: third, gate: 6 }]

  - name: ビスタルーム
    level: 6f
    side: first
    knownTo: block
    edge: about 0,45 90<15 /20 90<115
    rows: 1-2
    height: 29.4
    rise: 0.4
    depth: 0.9
    thickness: 0.5
    seatWidth: 0.6
    first: +
    seats: 6
    copies:
      - { level: 7f, height: 32.8 }
      - { level: 8f, height: 36.2 }
      - { flip: x, side: third }
      - { flip: x, side: third, level: 7f, height: 32.8 }
      - { flip: x, side: third, level: 8f, height: 36.2 }

solids:
  - { name: main screen, kind: screen, colour: '#20242c', main: true, along: '-13,132.5 13,132.5', bottom: 29.5, top: 39.5, depth: 1 }
  - { name: outfield screens, kind: screen, colour: '#20242c', along: '15,132 33,127', bottom: 30.5, top: 38.5, depth: 1, copies: [flip: x] }
  - { name: screen behind home, kind: screen, colour: '#20242c', along: '-8,-44 8,-44', bottom: 31, top: 37, depth: 1 }
  - { name: side screens, kind: screen, colour: '#20242c', along: 'about 0,45 88<72 88<82', bottom: 39.5, top: 44, depth: 1, copies: [flip: x] }
  - { name: outfield restaurants, kind: suites, colour: '#46506a', along: 'about 0,45 77.25<112.5 /27 77.25<247.5', bottom: 4.3, top: 7.7, depth: 0.3 }
  - { name: footing of the ring, kind: ground, colour: '#868b91', along: 'about 0,45 82<0 /24 82<360', top: 10>13.4, depth: 8.6 }
  - { name: wall behind 下段, kind: wall, colour: '#8d949c', along: 'about 0,45 90.5<2.5 /36 90.5<362.5', top: 29, depth: 2.5, setback: 1.4 }
  - { name: broadcast booths, kind: suites, colour: '#7c838c', along: 'about 0,45 84.3<-12.5 /5 84.3<12.5', bottom: 22, top: 28.8, depth: 7 }
  - { name: Vista Rooms, kind: suites, colour: '#a4aab1', along: 'about 0,45 92.2<-115 /23 92.2<115', bottom: 29.4, top: 39.6, depth: 1.4 }
  - { name: upper ribbon, kind: ribbon, colour: '#d2ab4a', along: 'about 0,45 76.4<30 /16 76.4<110', bottom: 17.9, top: 18.9, depth: 0.15, copies: [flip: x] }
  - { name: backstop net, kind: net, colour: '#2a2f33', along: 'about 0,45 58.5<-20 58.5<-14 62.8<-9 /3 62.8<9 58.5<14 58.5<20', depth: 0.05, bottom: 2, top: 12, layouts: baseball }
  - { name: backstop wall, kind: fence, colour: '#1c2f5e', along: 'about 0,45 63<-13 63<-9 /3 63<9 63<13', depth: 0.25, top: 2.3 }
  - name: infield nets
    kind: net
    colour: '#2a2f33'
    along: about 0,45 58.5<20 55.5<25 50<40 49.2<50 /4 49.8<70 51.5<80 54.6<90 59.2<100 72<107.8
    depth: 0.05
    bottom: 1.5
    top: 7
    layouts: baseball
    copies: [flip: x]
  - { name: dugouts, kind: dugout, colour: '#1c2f5e', along: '20,-7 30.6,6', depth: 2.2, top: 1.9, layouts: baseball, copies: [flip: x] }
  - { name: roof lights, kind: lights, colour: '#3a3f47', at: 'about 0,45 72<25 /6 72<145', width: 15, depth: 1.5, bottom: 47, top: 49, copies: [flip: x] }

layouts:
  - { id: baseball, type: baseball }
  - id: end
    type: concertEnd
    stage: { front: '0,100', width: 62, depth: 15, deck: 2.2, truss: 23, towers: '-27,28 27,28' }
    closeBeyond: 80
    floor: &floor
      level: arena
      front: 0,95
      bands: [A1..A17, B1..B17, C1..C17, D1..D15, E1..E13, F1..F11, G1..G9]
      rows: 15
      seats: 12
      seatWidth: 0.46
      depth: 0.8
      aisleWidth: 1
      gate: 1 6
  - id: centre
    type: concertCenter
    stage: { front: '0,40', width: 24, depth: 24, deck: 2.2, truss: 26 }
    floor: { <<: *floor, front: '0,100' }

anchors:
  - { level: field, side: first, seats: { FA r2: '35,8', FB r3: '56,45' } }
  - { level: lower, side: centre, seats: { C: '0,-19', A: '14,-17', I: '0,-33' } }
  - level: lower
    side: first
    seats: { n61: '15,-12', n101: '25,-9', n141: '31,0', n181: '36,9', n221: '41,16', n261: '46,24', n301: '51,31', n341: '55,40', n381: '60,50', n401: '63,56', n421: '70,64', n441: '74,68' }
  - level: lower
    side: first
    seats:
      {
        r18 n81: '23,-29',
        r18 n161: '47,-17',
        r18 n241: '66,3',
        r18 n321: '76,28',
        r18 n401: '77,55',
        n461: '72,75',
        n501: '66,87',
        n561: '53,103',
        n621: '36,114',
        r18 n645: '27,118',
        n681: '17,121',
      }
  - { level: lower, side: third, seats: { n726: '0,123', rI n165: '-38,4' } }
  - level: upper
    side: first
    within: 4
    seats: { n1: '0,-32', n81: '26,-27', n161: '49,-14', n181: '55,-9', n241: '67,7', n321: '76,32', n401: '76,58', n481: '67,84', n581: '49,104', n661: '26,117', n733: '0,122' }

sources:
  - Capacity and building, https://www.kyoceradome-osaka.jp/facility/
  - Blocks, rows and plan, LiveWalker's seat chart of 2026-02-26, https://www.livewalker.com/
  - Row lengths, aisles and the places of gates, from the official seat finder as recorded in https://github.com/chiq7/seat-navi
  - Ticket form and overhang, https://xn--gutnkx91i.net/?page_id=362
  - Row depth and seat classes, https://toyokeizai.net/articles/-/49184
  - Screens, https://aokobura66.hatenablog.com/entry/30415570
  - Concerts, https://livekiti.com/京セラドームアリーナ席座席表見え方/ and https://reiwabook.blog/?p=7875
  - The extent of each seat class, and the blocks that each gate serves, are estimates
