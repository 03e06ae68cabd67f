name: ベルーナドーム | Belluna Dome
reading: べるーなどーむ
aliases: [西武ドーム, せいぶどーむ, Seibu Dome, メットライフドーム, 西武プリンスドーム, 西武球場, 西武ライオンズ球場, ベルド, メラド]
city: 埼玉・所沢市 | Tokorozawa, Saitama
kind: baseball
dataVersion: 1
fingerprints: ['36289fd97fe6']

ticket:
  rowWord: 段
  example: 1塁側 109ブロック 42段 43番
confidence:
  numbering: charted
  heights: estimated
  asOf: 2026-07
  note: >-
    各段の席数と高さ、球場の向きは推定です。ボックス席はブロックまでの位置で、最上段のテラス席とカウンター席は含みません。
    | Row lengths, heights and the park's bearing are estimates. Boxes are placed by block only, and the terraces and counters on the rim are left out.
published: { seats: 31552, layout: baseball }
site: { latitude: 35.7685, longitude: 139.4205, bearing: 330 }
middle: 0,38

levels:
  arena: アリーナ | Arena
  infield: 内野 | Infield
  outfield: 外野 | Outfield
  field-view: フィールドビューシート | Field View Seats | フィールドビュー
  pex: プレミアムエキサイトシート | Premium Excite Seats | プレミアムエキサイト, PEX
sides:
  first: 1塁側 | 1B side
  third: 3塁側 | 3B side
  right: ライト | Right field | 1塁側
  left: レフト | Left field | 3塁側
zones:
  backnet: ネット裏指定席 | Behind home | ネット裏
  premium: プレミアムシート | Premium Seat | プレミアムシートS, プレミアムシートA, プレミアムシートB
  dugout: ダグアウトトップシート | Dugout Top Seat
  box: ボックスシート | Box seats
  ss: 内野指定席SS | Reserved SS
  s: 内野指定席S | Reserved S
  a: 内野指定席A | Reserved A
  b: 内野指定席B | Reserved B
  c: 内野指定席C | Reserved C
  pole-a: ライトポールシートA | Right Pole Seat A | ライトポールシート, ライトポールA
  pole-b: ライトポールシートB | Right Pole Seat B | ライトポールシート, ライトポールB
  home: ライオンズ外野指定席 | Home outfield | ライオンズ外野指定席A, ライオンズ外野指定席B, ライオンズ外野指定席C, ホーム外野, ホーム外野指定席A, ホーム外野指定席B, ホーム外野指定席C, 外野指定席A, 外野指定席B, 外野指定席C
  visitor: ビジター外野指定席 | Visitors' outfield | ビジター外野

field:
  fence: -70.7,70.7 /3 -65.4,85.6 /3~-8 -56.5,98.5 /3~-8 -45.5,109.2 /3~-8 -31.6,116.8 /3~-8 -16.6,121 /6~-14 16.6,121 /3~-8 31.6,116.8 /3~-8 45.5,109.2 /3~-8 56.5,98.5 /3~-8 65.4,85.6 /3 70.7,70.7
  fenceHeight: 3.2
  fenceColour: '#16305c'
  infield: cutouts
  grass: '#3d8a45'
  dirt: '#96583c'
  homeDugout: third
  teamColour: '#16356e'

building:
  rim: about 0,38 112<0 /48 112<360
  wallTop: 7
  wallColour: '#8d948f'
  floorColour: '#93968f'
  seatColour: '#235c47'
  roof: { shape: dome, pattern: trusses, eave: 28, apex: 64.5, colour: '#aeb3b5', lineColour: '#e2e4e2', crown: { share: 0.65, colour: '#f4f1e4' } }

# 1xx is the first-base side, 3xx its mirror image and 2xx behind home. Even blocks lie in front of the cross
# aisle and odd ones behind it. Each block owns a band of ten numbers.
stands:
  - name: infield front
    <<: &infield { level: infield, side: first, depth: 0.76, seatWidth: 0.48, aisleWidth: 0.8 }
    edge: 34,-4 /2 39.3,2.2 /2 44.8,9.2 /2 50,16.6 /2 54.4,24 56.6,28 /2 60.6,35 /2 64,42.3 /2 66.6,50 /2 68.3,58 68.4,62.2 68,66.6 67,70.8
    back: 49,-20 /4 62,-3 /5~6 77,21 /4~4 85.6,39.6 /4~8 90.6,59.6 90.6,65.6 90,71.2 88.6,77
    rows: 1-28
    height: 1.5
    rise: 0.24
    walkway: 2.6
    block: 102..118/2, 124..140/2, 146, 148
    first: 1..81/10, 121..201/10, 231, 241
    seats: 7>9 x9, 6>8, 7>9 x10
    firstRow: 1 x12, 2 x2, 3 x5, 7
    zone: ss dugout x2, ss s dugout, s x6, b x11
    copies: [{ flip: x, side: third, block: '302..318/2, 324..340/2, 346, 348' }]

  - name: infield rear
    <<: *infield
    edge: 50.4,-23 /3 59.2,-12 /3 67.2,-1 /2 72.6,7 /3 80,20 /4~4 87.4,36 /4~6 92.4,54 /2 93.2,63 /3~8 91,77.6
    back: 67,-40 /5 85,-19 /6~6 100,11 /7~14 105,50 /6~10 99.6,80.6
    rows: 29-60
    height: 8.7
    rise: 0.33
    walkway: 1.5
    block: 101..147/2
    first: 1..231/10
    seats: 8>9
    lastRow: 59 x2, 60 x3, 59 x2, 58 x4, 56, 55, 53, 52, 51, 49, 48, 47, 46, 44, 43, 42, 41
    zone: a x11, c x13
    copies:
      - { flip: x, side: third, block: 301..347/2, lastRow: '52 x11, 57, 56 x2, 54, 53, 52, 51, 49, 48, 46, 45, 43, 42' }

  - name: 外野
    <<: &outfield { level: outfield, side: right, depth: 0.72, seatWidth: 0.48, aisleWidth: 0.8 }
    edge: 71.8,72.6 /3 66,86 /3~8 57,99 /3~8 46,109.8 /3~8 32,117.6 /3~8 17,122.4 /2 7.4,123.6 3.6,123.8
    back: 88.2,77.6 /3 80,94 /3~8 68,108.6 /3~8 54.6,121 /3~8 38,130.4 /3~8 20,135.6 /2 8.4,137 3.8,137.2
    rows: 8-28
    height: 3.5
    rise: 0.22
    walkway: 2.6
    block: 150..184/2
    first: 251..421/10
    seats: 8>10 x4, 9>10 x13, 7
    firstRow: 8 x17, 9
    lastRow: 28 x9, 27 x4, 26, 21 x3, 19
    zone: pole-a visitor x4, pole-b visitor x6, visitor x8
    supporters: '- x4, visitor x14'
    copies: [{ <<: &lions { flip: x, side: left, zone: home, supporters: home }, block: 350..384/2 }]

  - name: 外野
    <<: &outfield-rear { <<: *outfield, rows: 29-40, height: 8.5, rise: 0.3, walkway: 1.5 }
    edge: 90.6,78.4 /2 87,86.4 /3 79,99.6 76.4,103.4 70,111 64,116.6 57.4,122
    block: 149..165/2
    first: 241..311/10, 331
    seats: 9 x6, 10, 14 x2
    lastRow: 40 x2, 39, 38, 37, 34, 33 x3
    zone: pole-a visitor c x5, pole-b visitor x4

  - name: 外野
    <<: *outfield-rear
    side: left
    edge: -90.6,78.4 /2 -87,86.4 /3 -79,99.6 /2 -71,110 /3 -57.4,122
    block: 349..367/2
    first: 241..331/10
    seats: 9 x5, 10 x5
    lastRow: 40 x2, 39, 38, 37, 34 x4, 33
    zone: home c x5, home x5
    supporters: home

  - name: 外野
    <<: *outfield
    edge: 22.6,134.2 9,136.4
    rows: '29'
    height: 7
    rise: 0
    depth: 1.2
    block: '179'
    seatWidth: 0.6
    knownTo: row
    zone: visitor
    copies: [{ <<: *lions, block: '379' }]

  # Behind home, numbers grow from the third-base end to the first-base end.
  - name: ネット裏 front
    <<: &backnet { level: infield, side: first, rise: 0.3, depth: 0.95, seatWidth: 0.52, aisleWidth: 0.8, zone: backnet premium, colour: '#1c2f55' }
    edge: 0.4,-26.5 2.9,-26.3 7,-25.5 11,-24.2 15,-22.5 19,-20 22.6,-17
    back: 0.4,-38 3.6,-37.9 9.8,-37 15.6,-35.5 20.8,-33.2 25.7,-30.3 30,-27.2
    rows: 1-12
    height: 2
    walkway: 1.6
    block: 214..224/2
    first: 71..121/10
    seats: 4, 7>10 x5
    firstRow: 7, 4, 1 x4
    copies: [{ flip: x, side: third, block: 212..202/2, first: 61..11/10, numbering: against }]

  - name: ネット裏 middle
    <<: *backnet
    edge: 0.4,-39.2 3.6,-39.1 10,-38.2 16,-36.6 21.3,-34.3 26.3,-31.3 30.7,-28.2 33,-26.5
    back: 0.4,-48 3.8,-48 11.5,-47 19,-45 25.3,-42 30.7,-38.7 35.7,-35 38,-33.2
    rows: 13-20
    height: 5.9
    walkway: 2.8
    block: 214..226/2
    first: 71..131/10
    seats: 4, 10 x5, 4
    copies: [{ flip: x, side: third, block: 212..200/2, first: 61..1/10, numbering: against, firstRow: '17 x2, 13 x5' }]

  - name: ネット裏 centre
    <<: *backnet
    edge: 0.4,-50 /3~10 18.4,-47.8
    back: 0.4,-57 /3~10 18.6,-55
    rows: 21-26
    height: 8.7
    rise: 0.35
    depth: 1.1
    walkway: 1
    block: '215'
    first: 91..111/10
    seats: 9
    copies: [{ flip: x, side: third, block: '213', first: 81..61/10, numbering: against }]

  - name: ネット裏 rear
    <<: *infield
    edge: 18.9,-47.3 21.5,-46.3 26,-44.3 30,-42 33.8,-39.3 37.3,-36.7 40.7,-34
    back: 19.6,-64 27.4,-62.8 33.6,-62 39,-60.6 44.4,-58 49.3,-55.4 53.6,-52
    height: 8.7
    rise: 0.35
    depth: 0.84
    block: 217..227/2
    first: 121..171/10
    lastRow: 39, 41 x2, 42, 43 x2
    zone: backnet
    bands:
      - { rows: 21-39, seats: '3>9, 7>9 x5' }
      - { rows: 40-47, seats: 9, depth: 1.9 } # Deep terraces on this side only.
    copies: [{ flip: x, side: third, block: 211..201/2, first: 51..1/10, numbering: against, lastRow: '39, 44 x2, 46, 47 x2', depth: 0.8 }]

  - name: T boxes
    <<: &boxes { level: infield, side: first, knownTo: block, seats: 4, seatWidth: 0.5, aisleWidth: 0.6, zone: box, colour: '#1c2f55' }
    edge: 24.6,-14 /4 33.4,-4.8
    rows: 1-8
    height: 1.8
    rise: 0.45
    depth: 1.5
    block: T7..T1/2
    copies: [{ flip: x, side: third, block: T8..T2/2 }]

  - name: L and D boxes
    <<: *boxes
    edge: 43.6,-36.6 /5 53.4,-27.6
    back: 50,-45 /5 60.4,-34.6
    rise: 0.7
    depth: 1.8
    bands:
      - { rows: 1-2, height: 10.5, walkway: 5, block: L9..L1/2 }
      - { rows: 1-2, height: 14.2, walkway: 5, block: D9..D1/2 }
    copies: [{ flip: x, side: third, bands: [block: L10..L2/2, block: D10..D2/2] }]

  - name: フィールドビューシート
    level: field-view
    side: first
    layouts: baseball
    edge: 42,34 /4.6:5:6:6:4.8 30.8,9.5
    rows: 1-12
    height: 0.2
    rise: 0.12
    depth: 0.9
    aisleWidth: 0.7
    block: F1..F9/2
    first: (1, 101) x2, 1
    seats: 9 x2, 11 x2, 9
    lastRow: 12 x2, 9 x2, 7
    copies: [{ flip: x, side: third, block: F2..F10/2 }]

  - name: プレミアムエキサイトシート
    level: pex
    layouts: baseball
    edge: -18,-7.8 /10~68 18,-7.8
    rows: 1-6
    height: 0.1
    rise: 0.12
    depth: 0.9
    first: 1, + x9
    seats: 4
    seatWidth: 0.68
    lastRow: 6 x2, 5 x6, 6 x2
    colour: '#1c2f55'

  - name: field-level rows
    level: infield
    side: first
    layouts: baseball
    edge: 22,-12 30,-3
    rows: '1'
    height: 0
    rise: 0
    depth: 1.2
    block: '100'
    seats: 20
    seatWidth: 0.55
    colour: '#1c2f55'
    copies: [{ flip: x, side: third, block: '300' }]

solids:
  - { name: main screen, kind: screen, colour: '#20242c', main: true, along: '-23,141 23,141', bottom: 13, top: 26.1, depth: 2 }
  - { name: screen base, kind: wall, colour: '#1b2c4a', along: '-24,141.4 24,141.4', top: 13, depth: 2 }
  - { name: batter's eye, kind: wall, colour: '#1b2c4a', along: '-3.3,124.5 3.3,124.5', top: 9, depth: 14 }
  - { name: building behind home, kind: suites, colour: '#6d757d', along: '-18,-59.5 18,-59.5', bottom: 8, top: 21, depth: 9 }
  - { name: second screen, kind: screen, colour: '#20242c', along: '-5.1,-59.5 5.1,-59.5', bottom: 21, top: 26.6, depth: 0.6 }
  - { name: infield walls, kind: fence, colour: '#16305c', along: '0,-12.9 /5~34 18,-7.4 21.6,-11.7 29.7,-2.7', top: 0.9, depth: 0.15, layouts: baseball, copies: [flip: x] }
  - { name: backstop net, kind: net, colour: '#2a2f33', along: '0,-12.9 /5~34 18,-7.4 29.7,-2.7', bottom: 0.9, top: 13, depth: 0.05, layouts: baseball, copies: [flip: x] }
  - {
      name: side walls,
      kind: fence,
      colour: '#16305c',
      along: &sides '30.4,9.4 /3 41.8,34.5 56.2,28.4 60.3,35.2 64.2,42.4 67.6,50 69.4,58 69.2,66.6 70.9,70.4',
      top: 1.1,
      depth: 0.15,
      layouts: baseball,
      copies: [flip: x],
    }
  - { name: side nets, kind: net, colour: '#2a2f33', along: *sides, bottom: 1.1, top: 5.5, depth: 0.05, layouts: baseball, copies: [flip: x] }
  - { name: net posts, kind: pole, colour: '#39424f', at: *sides, width: 0.1, depth: 0.1, top: 5.5, layouts: baseball, copies: [flip: x] }
  - { name: dugout nets, kind: net, colour: '#2a2f33', along: '29.7,-2.7 32,-2.3 42.4,10.3', bottom: 1.6, top: 6.5, depth: 0.05, layouts: baseball, copies: [flip: x] }
  - { name: dugouts, kind: dugout, colour: '#16305c', along: '34,-4 44.4,8.6', setback: -2.6, depth: 2.5, top: 1.6, copies: [flip: x] }
  - { name: bullpens, kind: ground, colour: '#96583c', outline: '63,47 66,46 67.4,51 64.4,52', top: 0.05, layouts: baseball, copies: [flip: x] }
  - { name: lounge roofs, kind: ground, colour: '#93968f', along: '34,-22.4 41.8,-13.8', depth: 14, top: 5.2>8.4, copies: [flip: x] }
  # The bowl is dug into a hill, and the walkway along its top climbs from centre field toward home.
  - name: rim walkway
    kind: ground
    colour: '#93968f'
    along: about 0,38 103<10 110<17 108<30 104.5<40 /3 105.5<75 107.5<86 108.5<96 108.5<105 109<114 107<130 104.5<145 101<152 102<166
    depth: 11
    top: 15, 16, 17, 18.6, 18.9, 18.6, 18, 16.4, 14.8, 13.4, 12, 10.2, 9.4, 7.8, 7
    copies: [flip: x]
  - name: V-shaped roof supports
    kind: pole
    colour: '#dfe2e0'
    along: about 0,38 111<0 /24 111<180
    depth: 0.9
    bottom: 13, 27, 13, 27, 15, 27, 16, 27, 16, 27, 16, 27, 13, 27, 11, 27, 9, 27, 8, 27, 6, 27, 5, 27, 5
    top: 15, 29, 15, 29, 17, 29, 18, 29, 18, 29, 18, 29, 15, 29, 13, 29, 11, 29, 10, 29, 8, 29, 7, 29, 7
    copies: [flip: x]
  - { name: roof lights, kind: lights, colour: '#3a3f47', at: 'about 0,38 76<25 /6 76<145', width: 12, depth: 1.5, bottom: 38, top: 40, copies: [flip: x] }
  - { name: Sayama woods, kind: scenery, colour: '#3a6a38', at: 'about 0,38 140<7 /13 140<173', width: 36, depth: 20, top: '29 x8, 27, 25, 23, 21, 19, 18', copies: [flip: x] }

layouts:
  - { id: baseball, type: baseball }
  - id: end
    type: concertEnd
    stage: { front: '0,95', width: 62, depth: 19, deck: 2, truss: 22, towers: '-26,28 26,28' }
    close: [外野]
    floor: &floor
      level: arena
      front: 0,90
      bands: [A1..A17, B1..B19, C1..C17, D1..D15, E1..E11]
      rows: 18
      seats: 12
      seatWidth: 0.48
      aisleWidth: 1.1
      walkway: 2.4
  - id: centre
    type: concertCenter
    stage: { front: '0,40', width: 24, depth: 24, deck: 2, truss: 26 }
    floor: { <<: *floor, front: '0,100', rows: 20, bands: [A1..A15, B1..B19, C1..C19, D1..D15, E1..E11] }

anchors:
  - level: infield
    seats: { 102 n1: '34,-4', 106 n21: '39,2', 110 n41: '45,9', 114 n61: '50,17', 118 n81: '54,24', 124 n121: '57,29', 128 n141: '61,35', 132 n161: '65,42', 136 n181: '68,50' }
  - level: infield
    seats: { 140 n201: '70,58', 146 n231: '70,62', 148 n241: '72,68', 102 r28 n1: '49,-20', 110 r28 n41: '62,-3', 124 r28 n121: '77,21', 132 r28 n161: '85,40', 140 r28 n201: '91,61' }
  - level: infield
    seats: { 101 n1: '50,-23', 107 n31: '59,-12', 113 n61: '67,-1', 117 n81: '73,7', 123 n111: '80,20', 131 n151: '87,36', 139 n191: '92,54', 143 n211: '93,63' }
  - level: infield
    seats: { 101 r59 n1: '67,-40', 111 r59 n51: '85,-19', 121 r57 n109: '100,11', 137 r46 n181: '105,50', 219 r41: '32,-65', 227 r43 n179: '53,-52' }
  - level: infield
    seats: { 214 r8 n71: '1,-34', 216 n81: '4,-29', 218 n91: '7,-25.5', 220 n101: '11,-24', 222 n111: '15,-22.5', 224 n121: '19,-20', 224 n127: '22,-17' }
  - level: infield
    seats: { 214 r13 n71: '1,-39', 220 r13 n101: '16,-37', 226 n134: '33,-27', 215 n91: '1,-50', 215 n119: '18,-47' }
  - level: infield
    seats: { 217 n121: '19.5,-47', 219 n131: '21.5,-46', 221 n141: '27,-44', 223 n151: '30,-42', 225 n161: '34,-39', 227 n171: '38,-36', 227 n177: '40,-34' }
  - level: infield
    seats: { 100 n1: '22,-12', 100 n20: '30,-3', T7: '25,-13', T1: '33,-5', L9: '44,-37', L1: '54,-28', D9: '49,-44', D1: '60,-34' }
  - level: outfield
    seats: { 150 n251: '72,73', 156 n281: '66,86', 162 n311: '57,99', 168 n341: '46,110', 174 n371: '32,118', 180 n401: '17,123', 184 n421: '7,124.5', 184 n426: '4,124.5' }
  - level: outfield
    seats: { 150 r28 n251: '88,78', 162 r28 n311: '68,108', 166 r28 n340: '55,121', 176 r26 n390: '26,134', 184 r19 n426: '4,132' }
  - level: outfield
    seats: { 149 n241: '90,78', 153 n261: '87,86', 159 n291: '78,100', 163 n311: '69,111', 165 n344: '57,122', 149 r40 n241: '99,81', 165 r33 n344: '59,124', '179': '24,134' }
  - { level: field-view, seats: { F1 n1: '42,33', F3 n101: '40,30', F5 n1: '38,25', F7 n101: '35,19', F9 n1: '33,13', F9 n9: '31,10', F1 r9 n1: '49,31' } }
  - { level: pex, seats: { n19: '0,-14', n29: '9,-12', n40: '18,-8' } }

sources:
  - Capacity, https://column.seibulions.co.jp/n/n2a0025c4295d
  - Roof, https://www.seibulions.jp/stadium/dome.html
  - Field, http://yomi.mobi/wgate/西武ドーム/a
  - Blocks, rows and plan, LiveWalker's seat chart of 2022-01-19, https://www.livewalker.com/
  - Right-field classes, https://9uni-49.blogspot.com/2024/04/ab.html
  - Screens, https://www.iza.ne.jp/kiji/sports/news/210306/spo21030612070035-n1.html and https://www.seibulions.jp/news/detail/00004215.html
  - Concert floor, https://livekiti.com/メットライフドームアリーナ席/
  - Seat classes are estimated from sellers' listings on チケジャム, 2026
