name: ZOZOマリンスタジアム | ZOZO Marine Stadium
reading: ぞぞまりんすたじあむ
aliases: [ZOZOマリン, 千葉マリンスタジアム, ちばまりんすたじあむ, 千葉マリン, マリンスタジアム, マリスタ, QVCマリンフィールド, Chiba Marine Stadium]
city: 千葉・千葉市 | Chiba
kind: baseball
dataVersion: 1
fingerprints: ['ef7662877fa7']

ticket:
  example: 1塁側 42列 402番
confidence:
  numbering: charted
  heights: estimated
  asOf: 2026-07
  note: >-
    各列の席数と高さ、フロア4の張り出し、アリーナの配置は推定です。3塁側のボックス席は通常の列として扱っています。
    | Row lengths, heights, the upper deck's overhang and the concert floor are estimates. Boxes on the third-base side are treated as ordinary rows.
published: { seats: 29635, layout: baseball }
site: { latitude: 35.645239, longitude: 140.030922, bearing: 225 }
middle: 0,48

levels:
  arena: アリーナ | Arena
  2f: フロア2 | Lower deck | 内野, 1階
  4f: フロア4 | Upper deck | 内野, 4階
  outfield: 外野 | Outfield
  wing: フィールドウイング・シート | Field Wing Seats | フィールドウイング, ウイングシート, ウイング席
  submarine: サブマリン・シート | Submarine Seats | サブマリン
  lagoon: ホームランラグーン | Home Run Lagoon | ラグーン
sides:
  first: 1塁側 | 1B side
  third: 3塁側 | 3B side
  right: ライト | Right field | 1塁側
  left: レフト | Left field | 3塁側
zones:
  # Fans call フロア4 the 2階席, but some mean フロア2, so the row decides.
  upstairs: 2階席 | Upstairs
  backnet: バックネット裏 | Behind home
  vs: 内野指定席VS | Reserved VS | プレミアムシート, プレミアムシートI, プレミアムシートII
  splash: スプラッシュシート | Splash Seat
  s: 内野指定席S | Reserved S | 内野指定席SS
  a: 内野指定席A | Reserved A | 内野指定席IA
  oa: 内野指定席OA | Reserved OA
  b: 内野指定席B | Reserved B | 内野自由席
  c: 内野指定席C | Reserved C | 内野自由席
  box: ボックスシート | Box seats
  home: ホーム外野応援指定席 | Home supporters | ホーム外野, ホーム応援席
  visitor: ビジター外野応援指定席 | Visiting supporters | ビジター外野, ビジター応援席

field:
  fence: -70.4,70.4 -68.8,76 -58.4,88.4 /2 -44.4,100.6 /2 -28.6,112.4 -16,120 /4~-28 16,120 28.6,112.4 /2 44.4,100.6 /2 58.4,88.4 68.8,76 70.4,70.4
  fenceHeight: 3.3 x2, 1 x4, 3.3 x6, 1 x4, 3.3 x2 # Mesh makes up the height in front of the lagoons.
  fenceColour: '#1a3566'
  infield: cutouts
  grass: '#418f4a'
  dirt: '#9c5f40'
  homeDugout: first
  teamColour: '#ececee'

building:
  rim: about 0,43 99<0 /48 99<360
  wallTop: 14
  wallColour: '#d5d6d2'
  floorColour: '#a3a5a3'
  seatColour: '#2a62b5'

# Each wedge between two aisles owns a band of numbers, which grow away from home on both sides: ten on the
# lower deck, twenty upstairs and in the outfield. Aisles answer to their old and three-digit numbers.
stands:
  - name: フロア2
    level: 2f
    side: first
    edge: 0,-24 /3~11 13.2,-22.9 /3~11 26,-19.2 /3~11 38,-12.8 /3~11 49,-4 /3~11 58,6.8 /3~11 64.8,19 /3~11 68.9,32.2 /3~11 70.1,46 /3~11 68.4,59.4
    setback: -12 # The edge is row 15's.
    depth: 0.82
    seatWidth: 0.46
    aisleWidth: 0.7
    height: 1.3
    rise: 0.28
    first: 1..261/10
    firstRow: 8 x6, 7, 6, 5, 4 x4, 8 x6, 3 x2, 2, 3, 5, 7, 10, 13
    lastRow: 26 x21, 29 x6
    gate: A B C D
    aisle: 7 x4, 6 7, 6 x3, 5 6, 5 x3, 4 5, 4 x3, 3 4, 3 x3, 2 3, 2 x3, 1 2, 1 15 x2
    bands:
      - { rows: 2-7, rise: 0.16, seats: 8, zone: &low 'backnet vs x6, vs s x2, s splash x5, s a x7, a oa x7' }
      - { rows: 8-14, seats: 8>9, walkway: 1.34, zone: *low }
      - rows: 15-26
        seats: 10
        walkway: 1.3
        zone: backnet vs s x6, s a x12, a oa x9
        omit: { 15-19: 23-28 63-68 103-108 143-148 183-188 223-228 263-268 }
      - { rows: 27-29, seats: 10, zone: a oa }
    copies:
      - flip: x
        side: third
        lastRow: 26
        gate: C F
        aisle: 8 x4, 8 9, 9 x3, 9 10, 10 x3, 10 11, 11 x3, 11 12, 12 x3, 12 13, 13 x3, 13 14, 14 x2
        bands: [{}, {}, { zone: 'backnet vs s x6, s a x12, a oa x9 & - x2, box x17, - x8' }]

  # The chart draws this deck moved outward. Its cross aisle comes three rows sooner from number 281.
  - name: フロア4
    <<: &upper { level: 4f, side: first, height: 14, rise: 0.48, depth: 0.8, thickness: 1.2, seatWidth: 0.45, aisleWidth: 0.8, gate: A B C D }
    edge: 0,-32.5 /6~22 29.4,-26.8 /6~23 55,-10.4 /2~8 62,-2
    first: 1..261/20
    lastRow: 51 x3, 55 x6, 54 x2, 53 x2, 52
    zone: upstairs b & backnet x6, - x7, c
    aisle: 37 407 x3, 36 37 406 407 x3, 35 36 405 406 x4, 34 35 404 405 x4
    bands:
      - { rows: 30-37, seats: 10>11, walkway: 1.6 }
      - { rows: 40-55, height: 18.4, seats: 12>14, omit: { 40-42: 24-29 124-129 184-189 } }
    copies:
      - flip: x
        side: third
        gate: C F
        aisle: 38 408 x3, 38 39 408 409 x3, 39 40 409 410 x4, 40 41 410 411 x4
        bands: [{}, { zone: 'upstairs b & backnet x6, - x7, c & - x4, box x9, -' }]

  - name: フロア4 ends
    <<: *upper
    edge: 62,-2 /4~15 72.8,17 /9~32 77,60.4
    first: 281..521/20
    lastRow: 52, 51 x2, 49 x2, 47 x2, 46 x2, 45 x2, 43 x2
    zone: upstairs c
    aisle: 33 34 403 404 x3, 32 33 402 403 x4, 31 32 401 402 x4, 31 401 x2
    bands:
      - { rows: 30-34, seats: 11, walkway: 1.6 }
      - { rows: 37-52, height: 16.96, seats: 11>13, omit: { 37-39: 284-289 344-349 404-409 484-489 } }
    copies: [{ flip: x, side: third, gate: C F, aisle: '41 42 411 412 x3, 42 43 412 413 x4, 43 44 413 414 x4, 44 414 x2' }]

  - name: 外野
    level: outfield
    side: right
    edge: 73,67 /2 69.8,76.8 /2 65,86 /2 59,93.8 /2 52,101.2 /2 44.6,107.8 /2 36.6,113.2 /2 27.8,117.4 /2 18.8,120.2 15.4,121.2
    back: 92,72.4 /16~60 23.6,139.4 19.2,140.4
    height: 3
    rise: 0.3
    depth: 0.75
    seatWidth: 0.45
    aisleWidth: 0.7
    first: 301..621/20
    lastRow: 24 x5, 23 x2, 22 x2, 21 x2, 20 x3, 19 x3
    gate: R
    zone: home
    supporters: home
    bands:
      - { rows: 1-11, seats: '10>12 x16, 7', walkway: 1.4 }
      - { rows: 12-24, seats: '-, 12>13 x15, 8', walkway: 1, omit: { 12-14: 425-430 } }
    copies: [{ flip: x, side: left, gate: L, zone: 'visitor x9, visitor home x8', supporters: visitor }]

  - name: フィールドウイング・シート
    <<: &field-level { side: first, layouts: baseball, rise: 0.1, depth: 0.75, seatWidth: 0.46, aisleWidth: 0.6 }
    level: wing
    edge: 42,13 43,17 44.2,21.4 46,26 47.8,30 49.8,34.5 51.8,39 54,43.2 56.2,47.6 58.4,51.4 60.6,54.4
    back: 50,10.8 51,15 52,19.2 53.5,23.4 55,27 57,31.4 59,35.8 61,39.8 63.4,43.8 65.6,47.4 67.6,50.4
    rows: F1-F13
    height: 0.4
    first: 21..111/10
    seats: 8 x2, 9 x6, 8, 6
    lastRow: F11 x2, F13 x2, F5 x5, F2
    copies: [{ flip: x, side: third }]

  - name: サブマリン・シート
    <<: *field-level
    level: submarine
    edge: 36.2,13 36.6,17 37.4,21.4 40,27 42.8,32.2 45.8,37.2 48.4,40.8 50.4,43.6
    rows: 1-5
    height: 0
    rise: 0.05
    first: 1..61/10
    seats: 8 x6, 5
    lastRow: 4 x2, 5 x2, 4, 3, 2
    copies: [{ flip: x, side: third }]

  - name: ホームランラグーン
    level: lagoon
    side: right
    layouts: baseball
    edge: 58.8,88.9 /2 44.8,101.1 /2 29,112.9
    rows: '1'
    height: 0.2
    rise: 0
    depth: 1
    first: 1, + x3
    seats: 17, 18 x3
    seatWidth: 0.53
    aisleWidth: 0
    copies: [{ flip: x, side: left }]

solids:
  - { name: main screen, kind: screen, colour: '#20242c', main: true, along: '-14.4,134 14.4,134', bottom: 14, top: 24.1, depth: 0.5 }
  - { name: scoreboard, kind: wall, colour: '#2b3646', along: '-17,134.6 17,134.6', top: 27, depth: 5 }
  - { name: side screens, kind: screen, colour: '#20242c', along: '20,138.4 39.2,132.2', bottom: 15, top: 20.8, depth: 0.5, copies: [flip: x] }
  - { name: batter's eye, kind: wall, colour: '#16294a', along: '-15,124.5 15,124.5', top: 11.5, depth: 0.6 }
  - { name: flagpoles, kind: pole, colour: '#e4e6e9', at: '-12,137 /4 12,137', width: 0.2, depth: 0.2, bottom: 27, top: 38 }
  - { name: national flag, kind: flag, colour: '#ffffff', at: '1.7,137', width: 3.2, depth: 0.05, bottom: 35.7, top: 37.8 }
  - { name: Tokyo Bay, kind: ground, colour: '#4f7f9c', outline: '-500,260 500,260 1300,1300 -1300,1300', top: 0.05 }
  - { name: sea wall, kind: wall, colour: '#d5d6d2', along: 'about 0,43 99<105 /20 99<255', bottom: 14, top: 23, depth: 0.6 }
  - { name: outfield canopy, kind: canopy, colour: '#e4e5e1', along: 'about 0,43 94<105 /8 94<168', bottom: 23, top: 24, depth: 6, copies: [flip: x] }
  - { name: upper wall, kind: wall, colour: '#d5d6d2', along: 'about 0,43 99<-105 /28 99<105', bottom: 14, top: 27.5, depth: 0.6 }
  - { name: canopy posts, kind: pillar, colour: '#d5d6d2', at: 'about 0,43 99<-105 /28 99<105', width: 1.2, depth: 1.2, bottom: 14, top: 31.5 }
  - { name: canopy, kind: canopy, colour: '#e4e5e1', along: 'about 0,43 89<-105 /28 89<105', bottom: 31.5, top: 32.5, depth: 11 }
  - { name: canopy lamps, kind: lights, colour: '#c5c8ca', at: 'about 0,43 89<28 /6 89<100', width: 15, depth: 1, bottom: 32.5, top: 35, copies: [flip: x] }
  - { name: outfield lamps, kind: lights, colour: '#c5c8ca', at: 'about 0,43 95<118 /2 95<142', width: 15, depth: 1, bottom: 24, top: 27, copies: [flip: x] }
  - {
      name: suites,
      kind: suites,
      colour: '#8c939b',
      along: &deck '0,-32.5 /6~22 29.4,-26.8 /6~23 55,-10.4 /2~8 62,-2 /4~15 72.8,17 /9~32 77,60.4',
      setback: 7,
      bottom: 10.4,
      top: 13.8,
      depth: 3,
      copies: [flip: x],
    }
  - { name: concourse, kind: ground, colour: '#a3a5a3', along: *deck, setback: 3.6, top: 7.2, depth: 7, copies: [flip: x] }
  - { name: concourse wall, kind: wall, colour: '#b9bbb8', along: *deck, setback: 10, top: 17.5, depth: 0.4, copies: [flip: x] }
  - { name: ribbon, kind: ribbon, colour: '#4f9cff', along: *deck, setback: -0.25, bottom: 12.7, top: 13.9, depth: 0.2, copies: [flip: x] }
  - { name: backstop wall, kind: fence, colour: '#1a3566', along: &backstop '0,-16.5 /6~22 23.4,-12.2', top: 2.3, depth: 0.2, copies: [flip: x] }
  - { name: backstop net, kind: net, colour: '#2a2f33', along: *backstop, bottom: 2.3, top: 13, depth: 0.05, layouts: baseball, copies: [flip: x] }
  - {
      name: field-level walls,
      kind: fence,
      colour: '#1a3566',
      along: &sides '35.8,12.6 37,21.5 42.4,32.4 45.4,37.4 49.7,43.3 55.6,47.8 58,51.7 60.4,54.8 66,59.4',
      top: 0.8,
      depth: 0.15,
      layouts: baseball,
      copies: [flip: x],
    }
  - { name: field-level nets, kind: net, colour: '#2a2f33', along: *sides, bottom: 0.8, top: 3.2, depth: 0.05, layouts: baseball, copies: [flip: x] }
  - { name: lagoon mesh, kind: net, colour: '#1a3566', along: '28.6,112.4 44.4,100.6 58.4,88.4', bottom: 1, top: 3.3, depth: 0.05, copies: [flip: x] }
  - { name: dugouts, kind: dugout, colour: '#1a3566', along: '24.4,-8 37.6,5.8', depth: 3.4, top: 1.5, copies: [flip: x] }
  - { name: infield nets, kind: net, colour: '#2a2f33', along: '23.3,-11.8 26.2,-9.6 39.8,3.6 41.6,8.6', bottom: 1.5, top: 4.6, depth: 0.05, layouts: baseball, copies: [flip: x] }
  - { name: Makuhari towers, kind: building, colour: '#a9b6c4', at: '40,-480 -190,-760 170,-820', width: 50, depth: 35, top: '180, 150, 110' }

layouts:
  - { id: baseball, type: baseball }
  - id: end
    type: concertEnd
    stage: { front: '0,95', width: 56, depth: 16, deck: 2.2, truss: 21, towers: '-26,30 26,30' }
    close: [外野]
    floor:
      level: arena
      front: 0,90
      bands: [A1..A14, B1..B16, C1..C16, D1..D14, E1..E14, F1..F10]
      rows: 15
      seats: 12

anchors:
  - level: 2f
    side: first
    seats: { n1: '0,-17', n31: '11,-16', n61: '24,-13', n81: '30,-8', n101: '35,-1', n121: '41,4', n131: '46,4', n151: '52,11', n171: '56,19', n191: '55,27', n211: '56,35' }
  - level: 2f
    side: first
    seats: { n241: '61,46', n261: '66,54', n268: '67,57', r15 n1: '0,-24', r15 n31: '13,-23', r15 n61: '26,-19', r15 n91: '38,-13', r15 n121: '49,-4' }
  - level: 2f
    side: first
    seats: { r15 n151: '58,7', r15 n181: '65,19', r15 n211: '69,32', r15 n241: '70,46', r15 n261: '69,55' }
  - level: 4f
    side: first
    seats: { n1: '0,-32.5', n41: '10,-32', n81: '20,-30', n121: '29,-27', n161: '39,-22.5', n201: '48,-17', n241: '55,-10' }
  - { level: 4f, side: first, seats: { n301: '65,3', n361: '73,17', n421: '77,32', n481: '78,47', n531: '77,60' } }
  - level: outfield
    side: right
    seats: { n301: '73,67', n341: '69,77', n381: '65,86', n421: '59,93', n461: '52,101', n501: '44,108', n541: '37,113', n581: '28,117', n621: '18.5,120', n626: '16,121' }
  - level: wing
    side: first
    seats: { n21: '42,13', n31: '43,17', n41: '44,21', n51: '46,26', n61: '48,30', n81: '52,39', n91: '54,43', n101: '57,47', n116: '62,53' }
  - { level: submarine, side: first, seats: { n1: '36,13', n11: '37,17', n21: '37,21', n31: '40,27', n41: '43,32', n51: '46,37' } }
  - { level: lagoon, side: right, seats: { n1: '59,89', n36: '45,101', n71: '29,113' } }

sources:
  - Capacity and field, https://ja.wikipedia.org/wiki/千葉マリンスタジアム
  - Wedges, rows, portals and plan, LiveWalker's seat chart of 2025-03-06, https://www.livewalker.com/
  - Seat width and rake, http://toyokeizai.net/articles/-/48560?page=5
  - Field-level seats, https://baseballking.jp/ns/172737
  - Canopy, https://kaedechild.com/chiba_marine
  - Bearing, https://npb.jp/news/detail/20200410_01.html
  - Screens, https://prod-news.global.ssl.fastly.net/techplus/article/20160305-a035
  - Concert floor, https://note.com/sakura_hinata46/n/n317cde70a370
  - Seat classes are estimated from sellers' listings on チケジャム, 2026
