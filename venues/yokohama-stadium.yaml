name: 横浜スタジアム | Yokohama Stadium
reading: よこはますたじあむ
aliases: [ハマスタ, 浜スタ, 横スタ, 横浜球場, Hamasta]
city: 神奈川・横浜市 | Yokohama, Kanagawa
kind: baseball
dataVersion: 1
fingerprints: ['91db4c5789b4']

ticket:
  rowWord: 段
  example: BAY SIDE 24段 282番
confidence:
  numbering: charted
  heights: estimated
  asOf: 2026-07
  note: >-
    各段の席数と高さ、アリーナの配置は推定です。ボックス席の番号と個室は含みません。ビジョンは2027年3月からの大きさです。
    | Row lengths, heights and the concert floor are estimates. Box numbers and suites are left out. The screen has its March 2027 size.
published: { seats: 34046, layout: baseball }
site: { latitude: 35.44343, longitude: 139.6401, bearing: 337 }
middle: 0,48.7

levels:
  arena: アリーナ | Arena
  infield: 内野 | Infield
  outfield: 外野 | Outfield
  wing: ウィング | Wing | ウィング席, ライトウィング, レフトウィング, 右ウィング, 左ウィング
  excite: エキサイティング・シート | Exciting Seats | エキサイティング, エキサイトシート
sides:
  first: BAY SIDE | Bay Side | 1塁側, ベイサイド, BAY側, (BAY), ライトウィング, 右ウィング
  third: STAR SIDE | Star Side | 3塁側, スターサイド, STAR☆SIDE, STAR側, (STAR), レフトウィング, 左ウィング
  right: ライト | Right field | 1塁側, BAY SIDE, ベイサイド
  left: レフト | Left field | 3塁側, STAR SIDE, スターサイド
zones:
  # These price bands have moved from season to season, so each stands for the whole main bowl.
  bowl: 内野指定席SS〜D | Reserved SS to D | 内野指定席SS, 内野指定席S, 内野指定席A, 内野指定席B, 内野指定席C, 内野指定席D
  e: 内野席E | Infield E
  f: 内野席F | Infield F
  front: 内野フロント席 | Infield front | フロント, 内野フロント席G, 内野フロント席H, 内野指定席FA, 内野指定席FB
  backnet: バックネット裏 | Behind home
  wing-front: ウィングフロント席 | Wing front | フロント
  box: ボックスシート | Box seats | BOXシート, ボックス
  restricted: わけあり | Restricted view | 訳あり, ワケあり
  home: ホーム外野指定席 | Home outfield | ホーム外野, ホーム外野応援席, ホーム応援席
  visitor: ビジター外野指定席 | Visitors' outfield | ビジター外野, ビジター外野応援席, ビジター応援席

field:
  fence: about 0,48.7 69<255 /40 69<105
  fenceHeight: 5
  fenceColour: '#123f8c'
  poleHeight: 24
  poleColour: '#f08a24'
  infield: cutouts
  grass: '#3c9147'
  dirt: '#a85b3c'
  homeDugout: first
  teamColour: '#0a6ccf'

building:
  rim: about 0,48.7 88<150 /6 88<210
  wallTop: 9
  wallColour: '#d9dde2'
  floorColour: '#9a9fa6'
  seatColour: '#1b55b8'

# The bowl is a circle. Each wedge between two aisles owns a band of numbers, which grow away from home on
# both sides. The chart leaves 3.5 m between the wall and the first row and a resale plan leaves none, so
# radii are about 2 m inside the chart's. Stepped back edges are good to a row, and take the higher one.
stands:
  - name: lettered rows
    level: infield
    side: first
    edge: about 0,48.7 52.2<18 52.2<20.5 /16 52.2<100.5 52.2<103
    rows: A-X
    height: 0.3
    rise: 0.16
    depth: 0.72
    seatWidth: 0.44
    aisleWidth: 0.8
    first: 70, 80..400/20
    seats: 4, 10>11 x3, 9>11, 8>12 x8, 9>11 x2, 10>11 x2, 4
    firstRow: T, P, M, K, H, C, B, A x4, B, C, E, H, K, P, V
    zone: front
    gate: 1 2 3
    aisle: 9 11 x5, 7 9 x3, 5 7 x3, 3 5 x3, 1 3 x4
    copies: [{ flip: x, side: third, gate: 4 5 6, aisle: '15 17 x5, 17 19 x3, 19 21 x3, 21 23 x3, 23 25 x4' }]

  - name: inner low
    <<: &bowl { level: infield, side: first, rise: 0.41, depth: 0.765, seatWidth: 0.45, aisleWidth: 0.8, gate: 1 2 3 }
    edge: about 0,48.7 69.6<0 69.6<5.3 /4 69.6<24.2 /4 69.6<42.3 69.6<45
    rows: 1-10
    height: 4.5
    rise: 0.48
    depth: 0.9
    walkway: 1
    seatWidth: 0.5
    first: 1..91/10
    seats: 10 x9, 6
    firstRow: 1 x4, 2 x6
    omit: { 2-6: 43-47 73-77 }
    zone: bowl & backnet x6, - x4
    aisle: 11 13 x4, 9 11 x6
    copies: [{ <<: &star { flip: x, side: third, gate: 4 5 6 }, aisle: '13 15 x4, 15 17 x6' }]

  - name: inner middle
    <<: *bowl
    edge: about 0,48.7 79.6<0 /10 79.6<42.6 79.6<45
    rows: 12-24
    height: 9.8
    rise: 0.48
    depth: 0.9
    walkway: 1.4
    seatWidth: 0.52
    first: 1..101/10
    seats: 10 x10, 6>7
    zone: bowl & backnet x7, - x4
    aisle: 11 12 13 x4, 9 10 11 12 x4, 8 9 10 x3
    copies: [{ <<: *star, aisle: '13 14 15 x4, 14 15 16 17 x4, 16 17 18 x3' }]

  # The chart has no wedge for the 50s, 110s, 230s or 350s, so the wedge before runs on into them.
  # It ends at row 38 behind home, where resale sectors reach row 45.
  - name: inner top
    <<: *bowl
    edge: about 0,48.7 92.7<0 /4 92.7<12 92.7<15.5 /10 92.7<45
    rows: 30-45
    height: 16.5
    first: 0..40/10, 60..100/10, 120..160/10
    seats: 10 x4, 12, 10 x4, 11, 10 x5
    lastRow: 40 x2, 45 x3, 38 x5, 40 x4, 39
    omit: { 30-33: 43-47 103-107 }
    zone: bowl e & backnet x9, - x6
    aisle: 12 x4, 10 12 x6, 8 10 x5
    copies: [{ <<: *star, lastRow: '40 x2, 45 x3, 39 x3, 41 x2, 42, 40 x3, 39', aisle: '14 x4, 14 16 x6, 16 18 x5' }]

  - name: mid low
    <<: *bowl
    edge: about 0,48.7 71<45 /8 71<75.5
    rows: 2-20
    height: 5
    walkway: 1
    first: 180..285/15
    seats: 9>11
    omit: { 2-6: 198-202 258-262 }
    zone: bowl & - x6, box x2
    aisle: 7 8 x2, 5 6 7 x3, 4 5 6 x3
    copies: [{ <<: *star, aisle: '18 19 x2, 19 20 21 x3, 20 21 22 x3' }]

  - name: mid high
    <<: *bowl
    edge: about 0,48.7 86.5<45 /10 86.5<75.5
    rows: 22-37
    height: 13.2
    first: 180..220/10, 240..280/10
    seats: 10 x4, 10>11, 10 x5
    lastRow: 37 x2, 36, 35 x2, 34, 33 x2, 32 x2
    omit: { 22-24: 182-186 222-226 }
    zone: bowl e f
    aisle: 6 8 x5, 4 6 x5
    copies: [{ <<: *star, aisle: '18 20 x5, 20 22 x5' }]

  - name: outer low
    <<: *bowl
    edge: about 0,48.7 71<75.5 /8 71<105.5
    rows: 2-12
    height: 5
    walkway: 1
    first: 300..405/15
    seats: 9>10
    omit: { 2-6: 318-322 378-382 }
    zone: bowl e f
    aisle: 3 4 x2, 1 2 3 x3, 1 2 x3
    copies: [{ <<: *star, aisle: '22 23 x2, 23 24 25 x3, 24 25 x3' }]

  - name: outer high
    <<: *bowl
    edge: about 0,48.7 80.4<75.5 /10 80.4<105.5
    rows: 14-31
    height: 9.9
    first: 300..340/10, 360..400/10
    seats: 9>10 x4, 9>11, 9>10 x5
    firstRow: 18, 14 x9
    lastRow: 31 x3, 30, 29, 28, 27 x2, 26, 25
    zone: bowl f
    aisle: 2 4 x5, 2 x5
    copies: [{ <<: *star, aisle: '22 24 x5, 24 x5' }]

  - name: 外野
    <<: &outfield { level: outfield, side: right, height: 4.6, rise: 0.41, depth: 0.72, seatWidth: 0.44, aisleWidth: 0.8, gate: 8, zone: home restricted, supporters: home }
    edge: about 0,48.7 70.4<106 /4 70.4<121.2
    first: 500..545/15
    lastRow: 23, 23, 22, 21
    aisle: 31
    bands:
      - { rows: 1-12, seats: 9>10, walkway: 0.9 }
      - { rows: 14-23, seats: 10>11, height: 9.9 }
    copies: [{ flip: x, side: left, gate: 7, aisle: 26, zone: visitor restricted, supporters: visitor }]

  # The visitors' share of left field changes with the opponent.
  - name: 外野
    <<: *outfield
    edge: about 0,48.7 70.4<121.2 /13 70.4<169.4 70.4<172.4
    rows: 1-19
    first: 560..755/15
    seats: 9>11 x12, 10, -
    firstRow: 1 x13, 4
    lastRow: 19 x2, 18 x2, 17, 16 x2, 15, 14 x3, 13, 5 x2
    omit: { 1-4: 563-567 638-642 }
    aisle: 31, 30 31 x4, 30 x2, 29 30 x7
    copies:
      - flip: x
        side: left
        seats: 9>11 x12, 10, 8
        gate: 7
        aisle: 26, 26 27 x4, 27 x2, 27 28 x7
        zone: visitor home restricted
        supporters: visitor, - x5, home x8

  - name: wing fronts
    <<: &wing { level: wing, side: first, depth: 0.75, seatWidth: 0.47, aisleWidth: 0.9, gate: 9 10 }
    edge: about 0,48.7 88.5<77 88.3<79.5 /4 87<92.3 /4 86.5<105 /2 86.5<113.5 86.5<117.3 /3 86.5<129.8
    rows: 36-49
    height: 14
    rise: 0.42
    walkway: 1.8
    first: 315, 320..400/10, 415, 430, 440..470/15
    seats: 5, 10 x8, 13 x2, 10, 13 x3
    firstRow: 48, 47 x2, 46..43, 43..36
    zone: wing-front restricted
    aisle: 51 52 x3, 52 53 x3, 53 54 x3, 54 55, 55 56 x5

  - name: wing fronts
    <<: *wing
    side: third
    edge: about 0,48.7 87.5<-78.7 87.5<-81.3 /6 86.3<-100 /5 86.6<-117
    rows: 36-49
    height: 14
    rise: 0.42
    walkway: 1.8
    first: 316, 320..420/10
    seats: 4, 10 x11
    firstRow: 48, 47 x2, 46..43, 43..39
    zone: wing-front restricted
    gate: '-'
    aisle: 61 62 x4, 62 63 x3, 63 64 x5

  - name: right wing
    <<: *wing
    edge: about 0,48.7 100.6<73.3 /6 99.3<92 /8 98.2<117.3 /4 98.2<130
    rows: 51-67
    height: 21.5
    rise: 0.47
    walkway: 1.5
    first: 300..470/10
    seats: 9 9 9 9 10*13
    omit: { 51-53: 313-316 333-336 363-366 393-396 413-416 454-457 }
    aisle: 51 x2, 51 52 x2, 52 53 x3, 53 54 x3, 54 55 x2, 55 56 x4, 56 x2

  - name: left wing
    <<: *wing
    side: third
    edge: about 0,48.7 100<-75 /6 98.6<-93.6 /7 98<-117
    rows: 51-67
    height: 21.5
    rise: 0.47
    walkway: 1.5
    first: 300..420/10
    seats: 9 9 9 9 10*13
    omit: { 51-53: 313-316 353-356 373-376 413-416 }
    gate: '-'
    aisle: 61 x2, 61 62 x3, 62 63 x3, 63 64 x4, 64

  - name: エキサイティング・シート
    level: excite
    side: first
    layouts: baseball
    edge: 41,30 41,35 43.8,39.6 47.4,43.8 50.8,47.8 52.4,49.4 54.7,51.8
    back: 49,30 49,35 51.8,39.6 55.4,43.8 58.8,47.8 60.4,49.4 62.7,51.8
    rows: 1-8
    height: 0.1
    rise: 0.05
    depth: 0.65
    aisleWidth: 0.6
    first: 1..41/10, 45
    seats: 9 x4, 4, 5
    lastRow: 5, 8, 7, 5, 4, 3
    copies: [{ flip: x, side: third }]

solids:
  - { name: main screen, kind: screen, colour: '#20242c', main: true, along: '-16,133 16,133', bottom: 14, top: 26, depth: 2 }
  - { name: screen wings, kind: screen, colour: '#20242c', along: '16.2,133 42.6,123.6', bottom: 14, top: 26, depth: 2, copies: [flip: x] }
  - { name: screen base, kind: wall, colour: '#17335f', along: '0,133.3 16.2,133.3 42.7,123.9', top: 14, depth: 1.6, copies: [flip: x] }
  - { name: batter's eye, kind: wall, colour: '#12305e', along: '-9,121 -8.6,127 8.6,127 9,121', top: 13, depth: 0.3 }
  - { name: flagpoles, kind: pole, colour: '#e4e6e9', at: '-8,134 0,134 8,134', width: 0.2, depth: 0.2, bottom: 26, top: 35 }
  - { name: national flag, kind: flag, colour: '#ffffff', at: '1.7,134', width: 3.2, depth: 0.05, bottom: 32.7, top: 34.8 }
  - { name: ring wall, kind: fence, colour: '#123f8c', along: 'about 0,48.7 69.1<-18 /8 69.1<18', top: 4.6 }
  - { name: backstop net, kind: net, colour: '#2a2f33', along: 'about 0,48.7 69<-18 /8 69<18', bottom: 4.6, top: 14, depth: 0.05, layouts: baseball }
  - {
      name: infield fences,
      kind: fence,
      colour: '#123f8c',
      along: &front '20.8,-16 21.5,-10.8 27.6,-1.4 33.8,8 41.5,19.5 47.4,27.4 51.6,35.6 54.4,44.4 58.8,54.5 62,60.8 66,64.8',
      top: 1,
      depth: 0.15,
      copies: [flip: x],
    }
  - { name: infield nets, kind: net, colour: '#2a2f33', along: *front, bottom: 1, top: 4, depth: 0.05, layouts: baseball, copies: [flip: x] }
  - { name: net posts, kind: pole, colour: '#39424f', at: *front, width: 0.1, depth: 0.1, top: 4, layouts: baseball, copies: [flip: x] }
  - { name: dugouts, kind: dugout, colour: '#123f8c', along: '28.5,0 37,12.8', setback: -2.2, depth: 2.1, top: 1.3, copies: [flip: x] }
  - { name: suites, kind: suites, colour: '#c9ced6', along: 'about 0,48.7 105.5<-24 /8 105.5<24', bottom: 23.5, top: 30.5, depth: 9 }
  - { name: suites' base, kind: wall, colour: '#d9dde2', along: 'about 0,48.7 105.5<-24 /8 105.5<24', top: 23.5, depth: 9 }
  - { name: light masts, kind: pillar, colour: '#dfe3e8', at: &towers 'about 0,48.7 106<33 99<70 88<140', width: 2.6, depth: 1.6, top: 36, copies: [flip: x] }
  - { name: Y-shaped lights, kind: lights, colour: '#dfe3e8', shape: vee, at: *towers, width: 19, depth: 2, bottom: 32, top: 47, copies: [flip: x] }
  - { name: park trees, kind: scenery, colour: '#3d6b3a', at: 'about 0,48.7 108<138 /3 108<165', width: 18, depth: 14, top: 16, copies: [flip: x] }
  - { name: Kannai offices, kind: building, colour: '#aab2bc', at: 'about 0,48.7 250<125 /9 230<250', width: 38, depth: 30, top: '42, 55, 36, 48, 33, 34, 40, 46, 38, 60' }
  - { name: Landmark Tower, kind: building, colour: '#b9bec6', at: '-230,1470', width: 62, depth: 62, top: 296 }

layouts:
  - { id: baseball, type: baseball }
  - id: end
    type: concertEnd
    stage: { front: '0,94', width: 58, depth: 15, deck: 2.2, truss: 21, towers: '-22,30 22,30' }
    close: [外野]
    floor:
      level: arena
      front: 0,89
      bands: [A1..A13, B1..B15, C1..C13, D1..D11, E1..E9, F1..F6]
      rows: 16
      seats: 14
      seatWidth: 0.48

anchors:
  - level: infield
    side: first
    seats:
      {
        rT n70: '21,-16',
        rM n100: '27,-8',
        rH n140: '34,1',
        rC n160: '36,7',
        rB n180: '38,11',
        rA n220: '44,19',
        rA n260: '48,27',
        rC n300: '52,35',
        rH n340: '58,44',
        rP n380: '64,55',
        rV n400: '68,61',
      }
  - level: infield
    side: first
    seats: { r1 n1: '1,-23', r1 n11: '7,-22', r1 n21: '12,-22', r2 n31: '19,-21', r2 n51: '30,-17', r2 n71: '39,-12', r2 n91: '49,-5', r2 n96: '51,-3' }
  - level: infield
    side: first
    seats: { r12 n1: '1,-33', r12 n11: '6,-32', r12 n31: '19,-30', r12 n41: '24,-29', r12 n61: '36,-24', r12 n81: '47,-18', r12 n101: '56,-11', r12 n104: '57,-10' }
  - level: infield
    side: first
    seats: { r30 n0: '1,-46', r30 n20: '11,-45', r30 n40: '20,-44', r30 n60: '25,-42', r30 n90: '39,-37', r30 n120: '48,-33', r30 n140: '56,-27', r30 n160: '64,-21', r30 n168: '66,-19' }
  - level: infield
    side: first
    seats: { r2 n180: '52,-2', r2 n210: '58,4', r2 n240: '63,12', r2 n270: '68,21', r2 n300: '71,31', r2 n330: '72,40', r2 n360: '73,49', r2 n390: '72,59', r2 n413: '71,67' }
  - level: infield
    side: first
    seats: { r22 n180: '63,-13', r22 n210: '71,-3', r22 n240: '76,5', r22 n260: '81,13', r22 n280: '84,22', r22 n288: '85,25' }
  - level: infield
    side: first
    seats: { r18 n300: '80,29', r14 n340: '82,45', r14 n360: '82,49', r14 n380: '81,59', r14 n400: '80,67', r14 n408: '79,70' }
  - level: outfield
    side: right
    seats: { n500: '70,69', n530: '66,78', n560: '62,87', n590: '56,94', n620: '50,101', n650: '43,107', n680: '35,112', n710: '27,116', n740: '18,119', n749: '14,120' }
  - level: wing
    side: first
    seats: { n315: '97,26', n340: '97,42', n360: '95,53', n380: '92,63', n400: '89,72', n430: '83,85', n455: '76,96', n470: '72,101', n481: '68,104' }
  - level: wing
    side: first
    seats:
      {
        r51 n300: '98,20',
        r51 n320: '100,30',
        r51 n340: '101,42',
        r51 n360: '101,52',
        r51 n380: '99,64',
        r51 n400: '97,74',
        r51 n420: '93,84',
        r51 n440: '88,95',
        r51 n460: '82,104',
        r51 n478: '77,112',
      }
  - level: wing
    side: third
    seats: { n316: '-96,30', n320: '-97,34', n340: '-96,45', n360: '-95,55', n380: '-92,65', n400: '-88,75', n420: '-84,85', n429: '-81,90' }
  - level: wing
    side: third
    seats: { r51 n300: '-98,23', r51 n320: '-100,34', r51 n340: '-100,44', r51 n360: '-100,55', r51 n380: '-99,66', r51 n400: '-96,77', r51 n420: '-92,89', r51 n428: '-89,94' }
  - { level: excite, side: first, seats: { n1: '42,30', n11: '42,35', n21: '45,39', n31: '49,43', n41: '53,47', n49: '56,50' } }

sources:
  - Capacity, https://nationalstadium-tours.com/?area=530
  - Field, https://ukeuri.com/baseball-stadium
  - Wedges, rows, portals and plan, LiveWalker's seat chart of 2020-02-22, https://www.livewalker.com/
  - Height of the extensions, http://hanjohanjo.jp/article/2017/08/16/7865.html
  - Bearing and sun, https://syulan.hatenadiary.org/entry/20071222/p1
  - Screen, https://baseball.fromation.co.jp/?p=78792
  - Gates and concert tickets, http://livehis.com/house/house_yokosuta.html
  - Nets, https://takuro-gu.com/?p=394
  - Seat classes are estimated from sellers' listings on チケジャム, 2026
