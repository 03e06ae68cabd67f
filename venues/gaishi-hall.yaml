name: クロコくんホール | Kuroko-kun Hall
reading: くろこくんほーる
aliases: [日本ガイシホール, にっぽんがいしほーる, にほんがいしほーる, ガイシホール, 名古屋ガイシ, 名古屋レインボーホール, レインボーホール, 名古屋市総合体育館, Nippon Gaishi Hall, Gaishi Hall]
city: 名古屋・南区 | Minami, Nagoya
kind: concert
dataVersion: 1
fingerprints: [50db684b495d]

ticket:
  example: スタンド Hブロック 14列 12番
confidence:
  numbering: charted
  heights: estimated
  asOf: 2026-02
  note: >-
    旧・日本ガイシホール。固定スタンドは11列が最前列で、1〜10列は可動席を出す公演にだけあります。高さと座席の色は推定です。
    | Formerly Nippon Gaishi Hall. The fixed stand starts at row 11; rows 1–10 exist only when the retractable seats are out. Heights and seat colours are estimates.
# 5,000 fixed and 2,000 retractable.
published: { seats: 7000, layout: bleachers }
# x is east, toward the stage, and y north.
axes: { x: ahead, y: left }
middle: 0,0

levels:
  arena: アリーナ | Arena
  stand: スタンド | Stand
# Rows run on from storey to storey, so a storey only narrows.
zones:
  bleachers: ブリージャー席 | Retractable seats | 可動席, ブリーチャー席
  2f: 2階 | Level 2
  3f: 3階 | Level 3
  4f: 4階 | Level 4

building:
  rim: 52.5<0 /32 52.5<360
  wallTop: 19
  wallColour: '#94969a'
  floorColour: '#74726e'
  seatColour: '#6d7682'
  roof: { shape: dome, pattern: triangles, eave: 19, apex: 29, colour: '#8d9096', lineColour: '#53565d', crown: { share: 0.22, colour: '#3c3e44' } }

# Numbers restart in each block, run on across its aisles and grow clockwise.
stands:
  - name: 2階 ends
    block: K x3, L x4, M x3, N x4, O x3
    edge: about 18.3,0 24.8<170.5 /17 24.8<9.5
    <<: &second { level: stand, zone: 2f, rows: 11-18, height: 3.5, rise: 0.35, depth: 0.93, walkway: 2.05, seatWidth: 0.53, aisleWidth: 0.9 }
    first: (1, +, +, 1, +, +, +) x2, 1, +, +
    seats: 6*3 7*3 8*2
    omit: { L/18: 25-32, M/18: 1-24, N/18: 1-8 }
    copies: [{ turn: 180, block: 'C x3, D x4, E x3, F x4, G x3' }]

  - name: 2階 sides
    block: H..J each 3
    edge: -22.39,24.46 -18.3,24.75 /2 -7.45,24.75 /3 7.45,24.75 /2 18.3,24.75 22.39,24.46
    <<: *second
    first: 1, +, 17, (1, +, +) x2
    seats: 6*3 7*3 8*2, 8 x7, 6*3 7*3 8*2
    copies:
      - { turn: 180, skip: 4-6, block: 'P x3, A x3, B x3', first: '(1, +, +) x3', seats: '6*3 7*3 8*2, 8, 4 x5, 8, 6*3 7*3 8*2', align: 'centre x2, start x4, end, centre x2' }

  - { name: S, level: stand, zone: 2f, block: S, edge: '7.45,-27.75 /3 -7.45,-27.75', rows: 1-5, height: 4.6, rise: 0.35, depth: 0.88, walkway: 2.1, seatWidth: 0.56, first: +, seats: 7 }

  - name: 3階 sides
    block: H..J each 3
    edge: -23.97,33.88 -18.3,34.25 /2 -7.45,34.25 /3 7.45,34.25 /2 18.3,34.25 23.97,33.88
    <<: &third { <<: *second, zone: 3f, rows: 19-26, height: 7, rise: 0.42, walkway: 1.85 }
    first: (1, +, +) x3
    seats: 10*6 11*2, 8 x7, 9*3 10*3 11*2
    omit: { B J/19-22: 5-16, H P/19-21: 10-22, H P/22: 11-22 } # Stairs.
    copies: [{ turn: 180, block: 'P x3, A x3, B x3' }]

  - name: 3階 corners
    block: K
    edge: about 18.3,0 34.35<170.5 /3 34.35<142.1
    <<: *third
    walkway: 0
    first: +
    seats: 9*3 10*3 11 7, 9*3 10 10 8 0 0, 9 4 0*6
    align: start
    copies:
      - { turn: 180, block: C }
      - { flip: x, block: G, mirror: 28 }
      - { flip: y, block: O, mirror: 28, seats: '9*3 10*3 11 8, 9*3 10 10 6 1 0, 9 4 0*6' }

  - name: 4階
    block: H..J each 3
    edge: -25.2,43.55 -18.3,43.55 /2 -7.45,43.55 /3 7.45,43.55 /2 18.3,43.55 25.2,43.55
    <<: *second
    zone: 4f
    rows: 27-33
    height: 11
    rise: 0.48
    walkway: 0
    last: 12, 20, 28, - x6
    first: 1 x3, (1, 9, 17) x2
    seats: 12 8 4 0*4, 8*4 4 0 0, 8*6 0, 8 x3, 8*6 0, 8*4 4 0 0, 12 8 4 0*4
    align: end x3, centre x3, start x3
    copies: [{ turn: 180, block: 'P x3, A x3, B x3' }]

  - name: retractable sides
    block: J
    edge: 4,14.55 /5:8:8:5 21.4,14.55
    <<: &retractable { level: stand, zone: bleachers, layouts: bleachers, rows: 1-10, height: 0.2, rise: 0.3, depth: 0.92, seatWidth: 0.5, aisleWidth: 0.8 }
    first: +
    seats: 5, 8, 8, 5
    omit: { B/10: 6-13, P/10: 14-21 }
    copies: [{ shift: '-25.4,0', block: H }, { turn: 180, block: B }, { turn: 180, shift: '25.4,0', block: P }]

  - name: retractable corners
    block: L
    edge: about 18.3,0 14.7<161 /9:12:12 14.7<103
    <<: *retractable
    first: 1, 10, 22
    seats: 9, 12, 12
    numbers: { 1-2: 2-6 13-18 25-30, 3-5: 2-7 12-19 24-31, 6-8: 1-8 11-20 23-32 }
    copies: [{ turn: 180, block: D }, { flip: x, block: F, mirror: 34 }, { flip: y, block: N, mirror: 34 }]

solids:
  - { name: hanging grid, kind: truss, colour: '#70747c', along: 11<0 /12 11<360, depth: 1, bottom: 24, top: 25.2 }
  - { name: wall under S, kind: wall, colour: '#94969a', along: '-7.4,-24.8 7.4,-24.8', depth: 2.9, top: 3.6 }

layouts:
  - id: end
    type: concertEnd
    stage: { front: '22,0', width: 36, depth: 12, deck: 1.8, truss: 15.5 }
    closeBeyond: 112
    floor: &floor
      level: arena
      front: 20,0
      bands: [A1..A7, B1..B7, C1..C7, D1..D7]
      rows: 15
      seats: 12
      seatWidth: 0.46
      depth: 0.8
      aisleWidth: 0.9
      walkway: 1.4
      numberedThrough: true
  - id: bleachers
    type: concertEnd
    name: 可動席あり | With bleachers
    stage: { front: '22,0', width: 26, depth: 10, deck: 1.8, truss: 14 }
    closeBeyond: 112
    floor: { <<: *floor, bands: [A1..A5, B1..B5, C1..C5, D1..D5], seats: 10 }
  - id: centre
    type: concertCenter
    stage: { front: '-7,0', width: 14, depth: 14, deck: 1.6, truss: 18 }
    floor: { <<: *floor, front: '32.8,0', bands: [A1..A7, B1..B7, C1..C7, D1..D7, E1..E7] }

anchors:
  - level: stand
    within: 1.5
    seats: { I r11 n24: '6.8,25.2', J r11 n22: '21.4,25.1', K r11 n18: '33,20.4', L r11 n12: '38.9,14.3', M r11 n1: '42.8,5.4', P r11 n18: '10.3,-25.2', B r11 n1: '-10.3,-25.2', S n1: '6.7,-28.2' }
  - level: stand
    within: 1.5
    seats: { J r19 n1: '8.2,34.7', J r19 n25: '22.9,34.3', K r19 n9: '28.7,33', K r19 n27: '38.9,27.9', I r27 n24: '6.8,44', J r27 n9: '13.6,44', J r27 n28: '24.5,44' }
  - { level: stand, within: 1.5, seats: { J r1 n1: '4.6,15', J r1 n26: '20.8,15', L r1 n2: '24,13.8', L r1 n30: '32.1,4.4', L r10 n1: '27.3,21.5', L r10 n33: '40.4,6.1' } }

sources:
  - Rows, numbers and plan, LiveWalker's seat chart of 2026-02-26, https://www.livewalker.com/
  - A transcription of the official chart, https://github.com/chiq7/seat-navi
  - Capacity and floor, https://pedia.3rd-in.co.jp/wiki/名古屋市総合体育館
  - Name, https://news.livedoor.com/article/detail/30369267/
  - Floor blocks and stages, https://livekiti.com/日本ガイシホールアリーナ席座席表見え方
