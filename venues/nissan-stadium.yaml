name: 日産スタジアム | Nissan Stadium
reading: にっさんすたじあむ
aliases: [横浜国際総合競技場, よこはまこくさいそうごうきょうぎじょう, International Stadium Yokohama, 日産ス, 日スタ, 横国]
city: 横浜・港北区 | Kohoku, Yokohama
kind: concert
dataVersion: 1
fingerprints: [4cc6779bb279]

ticket:
  example: W25入口 13列 504番
  gate: '{}入口 | Entrance {}'
confidence:
  numbering: partial
  heights: estimated
  asOf: 2026-11
  note: >-
    四隅の座席番号は不明のため、入口と列から範囲で示します。2階の高さと方位は推定です。
    | Seat numbers in the four corners are unknown, so the entrance and row give an area there. The height of Level 2 and the compass bearing are estimates.
published: { seats: 72327, layout: centre }
site: { latitude: 35.51028, longitude: 139.60616, bearing: 155 }
# The usual stage is at the south end, so the main (west) stand is on the right.
middle: 0,0

levels:
  arena: アリーナ | Arena
  1f: 1階 | Level 1 | スタンド, 1層, 1層目, 下層
  2f: 2階 | Level 2 | スタンド, 2層, 2層目, 上層
sides:
  w: メインスタンド | Main Stand | メイン, Wスタンド, 西スタンド
  s: 南サイドスタンド | South Stand | 南サイド, サイドスタンド, Sスタンド, 南スタンド
  e: バックスタンド | Back Stand | バック, Eスタンド, 東スタンド
  n: 北サイドスタンド | North Stand | 北サイド, サイドスタンド, Nスタンド, 北スタンド

building:
  wallTop: 34
  wallColour: '#b4b7ba'
  floorColour: '#8b8d8c'
  seatColour: '#9aa3ad'

# Numbers restart in each stand and level, grow anticlockwise, and jump at every aisle.
stands:
  - name: 1階 long sides
    <<: &lower { level: 1f, height: 0.75, depth: 0.9, seatWidth: 0.45, aisleWidth: 0.9 }
    side: w
    edge: 61.8,-69.2 /18~6 61.8,69.2
    first: 101, 201..261/20, 301..361/20, 401..461/20, 501..561/20, 601
    gate: W11, W11 W12, W12 x2, W12 W13 x2, W13 x2, W13 W14 x2, W14 x2, W14 W15 x2, W15 x2, W15 W16, W16
    bands: &lowerBands
      - { rows: 1-18, rise: 0.267, walkway: 2 }
      - { rows: 19-31, rise: 0.292, height: 6.2 }
    copies:
      - { turn: 180, side: e, gate: 'E11, E11 E12, E12 x2, E12 E13 x2, E13 x2, E13 E14 x2, E14 x2, E14 E15 x2, E15 x2, E15 E16, E16' }

  - name: 1階 ends, front
    <<: *lower
    side: n
    edge: about 0,6 102.5<-24.5 /12 102.5<24.5
    rows: 1-18
    rise: 0.267
    walkway: 2
    first: 101..141/20, 201..241/20, 301, 351, 371, 401..441/20
    gate: N11 N12, N12 x2, N12 N13, N13, N13 N14 x2, N14, N14 N15, N15 x2, N15 N16
    copies:
      - turn: 180
        side: s
        first: 101..141/20, 201..241/20, 301, 351, 371, 421..461/20
        gate: S11 S12, S12 x2, S12 S13, S13, S13 S14 x2, S14, S14 S15, S15 x2, S15 S16

  - name: 1階 ends, rear
    <<: *lower
    side: n
    edge: about 0,6 120.7<-24.5 /5 120.7<-4.3 /3 120.7<4.3 /5 120.7<24.5
    rows: 19-31
    height: 6.2
    rise: 0.292
    first: 101..141/20, 201..241/20, 301, 331..371/20, 401..441/20
    gate: N11 N12, N12 x2, N12 N13, N13, N13 N14 x2, N14 x2, N14 N15, N15 x2, N15 N16
    copies:
      - { turn: 180, side: s, gate: 'S11 S12, S12 x2, S12 S13, S13, S13 S14 x2, S14 x2, S14 S15, S15 x2, S15 S16' }

  # The corners' seats are spaced widely to allow for tunnels. A marathon gate takes the front of the second bay.
  - name: 1階 corners
    <<: *lower
    knownTo: row
    seatWidth: 0.52
    side: n x3, w x3
    edge: 42.5,-87.3 46.5,-85.2 53,-81 57,-77.8 60.2,-75 61.5,-73.2 61.8,-69.2
    back: 54.9,-114.6 61.7,-111 70.5,-105.4 76.3,-100.8 82.4,-95.2 89.7,-83.5 91.8,-70.8
    firstRow: 1, 19, 1 x4
    first: 501..561/30, 1..61/30
    gate: N16 x3, W11 x3
    bands: *lowerBands
    copies:
      - { turn: 180, side: 's x3, e x3', gate: 'S16 x3, E11 x3' }
      - { flip: x, side: 'n x3, e x3', gate: 'N11 x3, E16 x3', numbering: against, first: '61..1/30, 691..631/30' }
      - { flip: y, side: 's x3, w x3', gate: 'S11 x3, W16 x3', numbering: against, first: '61..1/30, 691..631/30' }

  - name: 2階 long sides
    <<: &upper { level: 2f, height: 16, rise: 0.52, depth: 0.9, thickness: 1.4, seatWidth: 0.45, aisleWidth: 0.8, bands: [{ rows: 1-13, walkway: 1.6 }, { rows: 14-29 }] }
    side: w
    edge: 81.3,-79 /20~6.6 81.3,79
    first: 111, 131, 201..261/20, 301..361/20, 401..461/20, 501..561/20, 601, 621
    firstRow: 1 x4, 9 x12, 1 x4 # The broadcast booths.
    gate: W21 x2, W21 W22, W22 x2, W22 W23 x2, W23 x2, W23 W24 x2, W24 x2, W24 W25 x2, W25 x2, W25 W26, W26 x2
    copies:
      - { turn: 180, side: e, firstRow: 1, gate: 'E21 x2, E21 E22, E22 x2, E22 E23 x2, E23 x2, E23 E24 x2, E24 x2, E24 E25 x2, E25 x2, E25 E26, E26 x2' }

  - name: 2階 ends
    <<: *upper
    side: n
    edge: about 0,6 122.6<-13.2 /3 122.6<-1.7 122.6<1.7 /3 122.6<13.2
    first: 201, 231, 251, 301..361/20
    seats: fit<20
    lastRow: 29 x2, 20, 13, 20, 29 x2 # The screen.
    gate: N23 x3, N23 N24, N24 x3
    copies: [{ turn: 180, side: s, gate: 'S23 x3, S23 S24, S24 x3' }]

  - name: 2階 corners
    <<: *upper
    knownTo: row
    seatWidth: 0.52
    side: n x6, w x4
    edge: 28,-113.4 /3~11.8 51.8,-105.1 /2~8 66.5,-96.5 70.5,-93.4 /2 79.6,-85 81,-83.1 81.3,-79
    back: 34.4,-140.6 /3~11.8 63.6,-130.5 /2~8 82.5,-119.5 88.5,-114.9 /2 100.4,-103.7 107.2,-93 109.3,-80.6
    first: 401..551/30, 1..76/25
    gate: N24 N25, N25 x2, N26 x3, W21 x4
    copies:
      - { turn: 180, side: 's x6, e x4', gate: 'S24 S25, S25 x2, S26 x3, E21 x4' }
      - { flip: x, side: 'n x6, e x4', gate: 'N22 x3, N21 x3, E26 x4', numbering: against, first: '161..11/30, 716..641/25' }
      - { flip: y, side: 's x6, w x4', gate: 'S22 x3, S21 x3, W26 x4', numbering: against, first: '161..11/30, 716..641/25' }

solids:
  - { name: track, kind: ground, colour: '#a8503c', outline: '47.5,42.2 /16~180 -47.5,42.2 -47.5,-42.2 /16~180 47.5,-42.2', top: 0.02 }
  - { name: pitch, kind: ground, colour: '#4a8a48', outline: '-36,-53.5 36,-53.5 36,53.5 -36,53.5', top: 0.04 }
  - name: roof
    kind: canopy
    colour: '#c6cacf'
    along: &ring 83.6,0 /4~3.3 81.3,79 80.4,84.2 66.5,96.5 /10~66 -66.5,96.5 -80.4,84.2 -81.3,79 /8~6.6 -81.3,-79 -80.4,-84.2 -66.5,-96.5 /10~66 66.5,-96.5 80.4,-84.2 81.3,-79 /4~3.3 83.6,0
    setback: -2.8
    depth: 33
    bottom: 44>37
    top: 45>39
  - { name: roof lights, kind: lights, colour: '#6b7078', along: '79.4,-66 /8~5.5 79.4,66', depth: 0.8, bottom: 42.6, top: 44, copies: [flip: x] }
  - {
      name: roof columns,
      kind: pillar,
      colour: '#c6cacf',
      at: '112.3,16 111.6,48 110,80 101,104.6 83,120.3 64,131.4 34.6,141.4',
      width: 1.2,
      depth: 1.2,
      top: 37.4,
      copies: [flip: x, flip: y, turn: 180],
    }
  - { name: concourse wall, kind: wall, colour: '#8f949a', along: *ring, setback: 11.5, top: 21.2 }
  - { name: screens, kind: screen, colour: '#20242c', main: true, along: '-11.25,-137.5 11.25,-137.5', depth: 2, bottom: 28.6, top: 37.6, copies: [flip: y] }
  - { name: screen bases, kind: wall, colour: '#8f949a', along: '-12.5,-137.7 12.5,-137.7', depth: 2, bottom: 20, top: 28.6, copies: [flip: y] }
  - { name: broadcast booths, kind: suites, colour: '#737a83', along: '82.8,-47 /6~4 82.8,47', depth: 6.8, bottom: 14.4, top: 17.8 }
  - { name: legs of the centre rig, kind: tower, colour: '#8b909b', at: '14.4,14.4 14.4,-14.4', width: 1, depth: 1, bottom: 2.8, top: 24, layouts: centre, copies: [flip: x] }

layouts:
  - id: end
    type: concertEnd
    stage: { front: '0,58', width: 96, depth: 23, deck: 2.8, truss: 27, towers: '-30.9,-18.9 30.9,-18.9' }
    closeBeyond: 93
    floor: &floor
      level: arena
      front: 0,52.5
      bands: [A1..A17, B1..B17, C1..C17, D1..D17, E1..E17, F1..F17, G1..G17, H1..H17, J1..J17]
      rows: 15
      seats: 12
      seatWidth: 0.48
      depth: 0.82
      aisleWidth: 1.1
      walkway: 2.2
  - id: centre
    type: concertCenter
    stage: { front: '0,-15', width: 30, depth: 30, deck: 2.8, truss: 24 }
    floor: { <<: *floor, front: '0,64' }

# The chart gives each bay's place along its stand, and row 1 lies about 64 m or 97 m from the centre.
anchors:
  - { level: 1f, side: w, seats: { n201: '63,-61', n241: '64,-45', n261: '64,-37', n301: '64,-29', n321: '64,-21', n401: '64,0', n501: '64,30', n601: '63,62' } }
  - { level: 1f, side: e, seats: { n261: '-64,37', n301: '-64,30', n341: '-64,14', n421: '-64,-7', n461: '-64,-22', n501: '-64,-30', n541: '-64,-46' } }
  - { level: 1f, side: n, seats: { n241: '-8,-97', n301: '1,-97', n371: '16,-96', n401: '23,-95' } }
  - { level: 1f, side: s, seats: { n141: '28,93', n201: '21,95', n241: '8,97', r19 n301: '3,115', n331: '-4,115', n441: '-30,93' } }
  - { level: 2f, side: w, seats: { r9 n241: '91,-45', r13 n504: '95,32' } }
  - { level: 2f, side: e, seats: { n321: '-84,21', n361: '-84,6', n401: '-84,0', n441: '-84,-15', n461: '-84,-23', n521: '-84,-39' } }
  - { level: 2f, side: n, seats: { n301: '-3,-117' } }
  - { level: 2f, side: s, seats: { n231: '19,116', n301: '3,117' } }

sources:
  - Capacity, field, roof and screens, https://iaafworldrelays.com/yokohama2019/ja/stadium-2-2/
  - Entrances, rows, bays and numbers, a partial reading of the official chart, https://github.com/chiq7/seat-navi
  - Stands and concert floor, https://livekiti.com/nissannsutaziamusutanndoseki/ and https://livekiti.com/nissannsutaziamuari-naseki/
  - Rake, https://soccerhihyo.futabanet.jp/articles/-/91978?page=1
  - Broadcast booths, https://sakatori.com/stadium-guide/international-stadium-yokohama/
  - Covered rows, https://yorozu-johokyoku.com/4805.html
  - A real ticket and its place, https://keikenchi.com/?p=2972
