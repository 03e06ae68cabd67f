name: さいたまスーパーアリーナ | Saitama Super Arena
reading: さいたますーぱーありーな
aliases: [GMOアリーナさいたま, じーえむおーありーなさいたま, GMO Arena Saitama, GMOアリーナ, 埼玉スーパーアリーナ, たまアリ, さいアリ, SSA]
city: さいたま・中央区 | Chuo, Saitama
kind: concert
dataVersion: 1
fingerprints: [25e1ac139b78]

ticket:
  example: 200レベル 214扉 15列 280番
  gate: '{}扉 | Door {}'
confidence:
  numbering: charted
  heights: estimated
  asOf: 2026-01
  note: >-
    2026年の改修（新しい愛称はGMOアリーナさいたま）より前の座席です。高さは±3m、300〜500レベルの位置は±4mほどの推定です。
    | These are the seats before the 2026 refit and the new name, GMO Arena Saitama. Heights are good to about 3 m, and places on levels 300–500 to about 4 m.
# The stands in arena mode, with the lettered rows out.
published: { seats: 21047, layout: centre }
middle: 0,0

levels:
  arena: アリーナ | Arena | アリーナレベル, 100レベル
  l200: 200レベル | Level 200
  l300: 300レベル | Level 300 | スイートレベル
  l400: 400レベル | Level 400
  l500: 500レベル | Level 500

building:
  wallTop: 32
  wallColour: '#8f9297'
  floorColour: '#7b7d80'
  seatColour: '#7d2f3a'
  roof: { shape: flat, pattern: panels, eave: 32, apex: 32, colour: '#74777d', lineColour: '#3f4248' }

# Each level's numbers run clockwise round the whole ring. The stands are written for arena mode, from the
# north-east. Stadium mode moves the two halves 70 m apart and opens the numbers between them.
stands:
  - name: 200 east
    <<: &l200 { level: l200, layouts: &arenaMode end end-lettered centre, height: 1.8, rise: 0.28, depth: 0.88, seatWidth: 0.52 }
    edge: 25.1,33 /13:13:14:13:13 25.1,-33
    gate: 233..237 & 234..238
    omit: { 20-27: 710-712 735-743 761-769 786-794 811-813 }
    bands:
      - { rows: 1-31, first: '691, 716, 741, 767, 792', seats: '22 x2, 23, 22 x2' }
      - { rows: 32, first: '688, 716, 741, 767, 792', seats: '28, 25, 26, 25 x2', aisleWidth: 0 }
    copies: [&east { shift: '35,0', layouts: &stadiumMode stadium stadium-long }]

  - name: 200 west
    <<: *l200
    edge: -25.1,-33 /13:13:14:13:13 -25.1,33
    first: 249, 272, 297, 320, 345
    lastRow: 32, 27 x3, 32
    gate: 213..217 & 214..218
    omit: { 20-26: 249-251 268-274 291-293 317-322 339-347 364-366, 27-31: 367-369, 28-32: 262-271 345-352 }
    bands:
      - { rows: 1-26, seats: '22 x2, 23, 22 x2' }
      - { rows: 27-32, seats: '23, 25, 23, 25 x2', aisleWidth: 0 }
    copies: [&west { shift: '-35,0', layouts: *stadiumMode }]

  - name: 200 ends, arena mode
    <<: *l200
    edge: -17.5,40.1 -7.8,40.1 7.8,40.1 11.1,40.1 17.5,40.1
    rows: 1-19
    first: 442, 458, 483, 605 # One chart resumes at 605, another at 608.
    seats: 16, 25, 6, 13
    aisleWidth: 1 x2, 1 0, 0 1
    gate: 221 222, 222 223, 223 224 x2
    copies: [{ flip: y, numbering: against, first: '161, 136, 130, 1', seats: '16, 25, 6, 10', gate: '209 210, 208 209, 207 208 x2' }]

  - name: 200 long sides, stadium mode
    <<: *l200
    layouts: *stadiumMode
    edge: -52.5,40.1 /9.7:15.5:9.3:11.5:13:11.5:9.3:15.5:9.7 52.5,40.1
    rows: 1-34
    first: 442, 458, 483, 499, 519, 541, 561, 577, 602
    seats: 16, 25, 16, 20, 22, 20, 16, 25, 16
    lastRow: 19 x2, 34 x5, 18, 19
    omit: { 1-9: 515-518, 19-27: &tunnels 483-485 496-501 516-521 538-543 558-563 574-576 }
    gate: 221..229 & 222..230
    copies: [{ turn: 180, add: -441, lastRow: '19, 18, 28 x5, 19 x2', omit: { 1-9: 541-552, 19-27: *tunnels }, gate: 201..209 & 202..210 }]

  # Six wedges, whose short rows keep to the aisle with the door. The second and third start over a way in to the floor.
  - name: 200 corners
    <<: *l200
    edge: 17.5,40.1 18.3,40.1 23.4,38.1 24.05,37.83 24.25,37.37 25.3,34 25.3,33
    back: 17.5,57 21.2,57 30.7,54.4 38.2,51.8 47.6,47.8 53.3,39.8 53.3,33
    rows: 1-32
    firstRow: 4, 10 x2, 2, 1, 4
    lastRow: 19, 20 x2, 23, 29, 32
    first: 618, -, 635, -, 661, -
    last: '-, 634, -, 660, -, 687'
    seats: 1*3 2 2 3*3 4 4 5*6, 10 10 11*3 12*6, 6 7 8 8 9 9 10 11 11 12 13, 1 2 2 3 4 4 5 6 6 7 8 8 9 9 10 11 11 12 13 11 9 6, 6 7*3 8 8 9*3 10 10 11 11 12*3 13*3 14 14 15 15 16*3 17*3, 1*3 2 2 3*3 4 4 5*3 6*3 7*3 8 8 9*3 10*5
    align: (start, end) x3
    aisleWidth: (1 0.1, 0.1 1) x3
    omit: &cornerGaps { 20-22: 658-660, 20-29: 661-663, 20-27: 685-687, 28-29: 664-670 }
    gate: 230, 231 x2, 232 x2, 233
    copies:
      - *east
      - &northWest {
          flip: x,
          mirror: '1059, 1057 x5',
          gate: '221, 220 x2, 219 x2, 218',
          seats: &westWedges '1*3 2 2 3*3 4 4 5*3 6*3, 10 10 11*3 12 12 13*4, 6 7 8 8 9 9 10 11 11 12 13, 1 2 2 3 4 4 5 6 6 7 8 8 9 9 10 11 11 12 13 11 9 6, 6 7*3 8 8 9*3 10 10 11 11 12*3 13*3 14 14 15 15 16*3 17*3, 1*3 2 2 3*3 4 4 5*3 6*3 7*3 8 8 9*3 10*5',
        }
      - { <<: [*west, *northWest] }
      - &southWest { turn: 180, add: '-441, -439 x5', gate: '210, 211 x2, 212 x2, 213', seats: *westWedges, omit: { <<: *cornerGaps, 10-11: 641, 10-12: 624, 10-16: 625-640 } }
      - { <<: [*west, *southWest] }
      - &southEast { flip: y, mirror: 1504, gate: '207, 240 x2, 239 x2, 238', omit: { <<: *cornerGaps, 10-16: 623-647 } }
      - { <<: [*east, *southEast], gate: '201, 240 x2, 239 x2, 238' }

  - name: 200 lettered sides
    <<: &lettered { level: l200, layouts: end-lettered centre, height: 0.2, depth: 0.88, seatWidth: 0.51 }
    edge: 18.06,27 18.06,20 /13:14:13 18.06,-20 18.06,-27
    back: 25.1,33.6 25.1,20 /13:14:13 25.1,-20 25.1,-33.6
    rows: A-H
    rise: 0.2
    first: '-, 716, 741, 767, 792'
    last: 712, - x4
    seats: 0 4 7 11 16 22*3, 22, 23, 22, 0 4 7 11 16 22*3
    align: end, centre x3, start
    gate: 233..237 & 234..238
    copies: [{ turn: 180, add: '-442, -444 x2, -447 x2', seats: '0 4 7 11 16 22*3, 22, 23, 22, 16*5 22*3', gate: 213..217 & 214..218 }]

  - name: 200 lettered ends
    <<: *lettered
    edge: 7,-29.54 /2 -7,-29.54
    back: 14.2,-40.1 /2 -14.2,-40.1
    rows: A-L
    rise: 0.135
    first: '-, 149'
    last: 147, -
    seats: 12 13 14 15 17 18 19 20 22 23 24 25
    align: end, start
    gate: 207 208, 209 210
    copies: [{ turn: 180, add: 322, gate: '221 222, 223 224', layouts: centre }]

  - name: '300'
    <<: &balcony { layouts: *arenaMode, depth: 0.88, thickness: 1, seatWidth: 0.52, colour: '#566478' }
    level: l300
    edge: 0,52.6 7.5,52.6 15,52.6 23.4,52.1 30.8,49.1 35.2,46.9
    rows: 1-3
    height: 11
    rise: 0.45
    walkway: 1.6
    first: 109, + x4
    seats: 10, 11, 13 x2, 7
    gate: 329, 329 330, 330 331, 331 332, 332
    copies:
      - *east
      - &northWest300 { flip: x, mirror: 217, gate: '328, 327 328, 326 327, 325 326, 325' }
      - { <<: [*west, *northWest300] }
      - &southWest300 { turn: 180, add: -108, gate: '321, 321 322, 322 323, 323 324, 324' }
      - { <<: [*west, *southWest300] }
      - &southEast300 { flip: y, mirror: 325, gate: '336, 335 336, 334 335, 333 334, 333' }
      - { <<: [*east, *southEast300] }

  - name: 400 ends
    <<: &l400 { <<: *balcony, level: l400, height: 15, rise: 0.52 }
    edge: 0,53.6 6,53.6 17,53.1 27.9,50.6 38.8,45.1 45.5,40.1
    rows: 1-5
    first: 484, + x4
    seats: 7, 18, 19, 20, 14
    gate: 421, 421 422, 422 423, 423 424, 424 425
    copies:
      - *east
      - &northWest400 { flip: x, mirror: 874, gate: '418, 417 418, 416 417, 415 416, 414 415' }
      - { <<: [*west, *northWest400] }
      - &southWest400 { turn: 180, add: -390, gate: '403, 403 404, 404 405, 405 406, 406 407' }
      - { <<: [*west, *southWest400] }
      - &southEast400 { flip: y, mirror: 1264, gate: '436, 435 436, 434 435, 433 434, 432 433' }
      - { <<: [*east, *southEast400] }

  - name: 400 crescents
    <<: *l400
    edge: 46.6,38.6 46.6,33 /13:13:14:13:13 46.6,-33 46.6,-38.6
    back: 57,44.5 57,33 /13:13:14:13:13 57,-33 57,-44.5
    rows: 1-24
    lastRow: 12, 19, 24 x3, 19, 12
    first: '- x3, 621, 644, 666, 688'
    last: 576, 598, 620, - x4
    seats: 8 10 12 13 13 15 15 12 10 7 4 2, 22*12 21 19 16 13 10 7 4, 22*20 21 16 11 10, 23, 22*20 21 16 11 10, 22*12 21 19 16 13 10 7 4, 8 10 12 13 13 15 15 12 10 7 4 2
    align: end x3, centre, start x3
    omit: { 5-10: 574-579 596-601 618-623 641-646 663-668 686-690 }
    gate: 425..431 & 426..432
    copies:
      - *east
      - &west400 { turn: 180, add: -390, gate: 407..413 & 408..414 }
      - { <<: [*west, *west400] }

  - name: 400 long sides, stadium mode
    <<: *l400
    layouts: *stadiumMode
    edge: -25.3,59.6 /7.3:11.5:13:11.5:10.8 28.8,59.6
    rows: 1-6
    first: 391, + x4
    seats: 12, 20, 22, 20, 19
    gate: 419 x2, 419 420, 420 x2
    copies: [{ flip: y, mirror: 484, gate: '402 x2, 401 402, 401 x2' }]

  - name: 500 ends
    <<: &l500 { <<: *balcony, level: l500, height: 21, rise: 0.55 }
    edge: 0,54.6 6,54.6 17,54.6 28.9,52.1 40.8,46.1 42.5,44.8 50.9,38.3
    rows: 1-3
    first: 343, + x5
    seats: 7, 18, 21 x2, 3, 20
    aisleWidth: 1 x4, 1 0, 0 1
    gate: 514, 514 515, 515 516, 516 517, 517, 517 518
    copies:
      - *east
      - &northWest500 { flip: x, skip: 6, mirror: 594, gate: '511, 510 511, 509 510, 508 509, 508 x2' }
      - { <<: [*west, *northWest500] }
      - &southWest500 { turn: 180, add: -251, gate: '503, 503 504, 504 505, 505 506, 506, 506 507' }
      - { <<: [*west, *southWest500] }
      - &southEast500 { flip: y, skip: 6, mirror: 845, gate: '522, 521 522, 520 521, 519 520, 519 x2' }
      - { <<: [*east, *southEast500] }

  - name: 500 long sides, stadium mode
    <<: *l500
    layouts: *stadiumMode
    edge: -24.8,60.6 /6.8:11.5:13:11.5:10.3 28.3,60.6
    rows: 1-5
    first: 252, + x4
    seats: 11, 20, 22, 20, 18
    gate: 512 x2, 512 513, 513 x2
    copies: [{ flip: y, mirror: 343, gate: '502 x2, 501 502, 501 x2' }]

solids:
  - &concourseWall
    name: concourse wall
    kind: wall
    colour: '#8f9297'
    layouts: *arenaMode
    along: 0,57 21.2,57 30.9,54.9 38.6,52.3 48.6,47.6 53.7,39.8 53.7,0
    top: 16.2
    copies: [flip: x, flip: y, turn: 180]
  - { <<: *concourseWall, layouts: *stadiumMode, along: '29.2,65 29.2,57 56.2,57 65.9,54.9 73.6,52.3 83.6,47.6 88.7,39.8 88.7,0' }

layouts:
  - id: end
    type: concertEnd
    name: アリーナモード | Arena mode
    stage: &endStage { front: '0,29', width: 46, depth: 10, deck: 2, truss: 20 }
    closeBeyond: 92
    floor: &floor
      level: arena
      front: 0,26.6
      bands: [A1..A6, B1..B6, C1..C6, D1..D6, E1..E6]
      rows: 15 x4, 12
      seats: 12
      seatWidth: 0.52
      depth: 0.8
      aisleWidth: 1.7
      walkway: 1.6
      numberedThrough: true
      gate: W1 W2 W3 W4
  - id: end-lettered
    type: concertEnd
    name: アリーナモード（A〜L列あり） | Arena mode, rows A–L out
    stage: { <<: *endStage, width: 35 }
    closeBeyond: 92
    floor: { <<: *floor, bands: [A1..A4, B1..B4, C1..C4, D1..D4], rows: 15 }
  - id: centre
    type: concertCenter
    stage: { front: '0,-6', width: 12, depth: 12, deck: 1.6, truss: 20 }
    floor: { <<: *floor, front: '0,28', bands: [A1..A4, B1..B4, C1..C4, D1..D4], rows: 16, numberedThrough: false }
  - id: stadium
    type: concertEnd
    name: スタジアムモード（横） | Stadium mode, crosswise
    stage: { front: '0,20', width: 60, depth: 19, deck: 2.2, truss: 22 }
    closeBeyond: 92
    floor: { <<: *floor, front: '0,17.4', bands: [A1..A13, B1..B13, C1..C13, D1..D13], rows: 15 }
  - id: stadium-long
    type: concertEnd
    name: スタジアムモード（縦） | Stadium mode, lengthwise
    stage: { front: '41.5,0', faces: '0,0', width: 69, depth: 13, deck: 2.2, truss: 22 }
    floor: { <<: *floor, front: '37,0', bands: [A1..A9, B1..B9, C1..C9, D1..D9, E1..E9, F1..F9], rows: 16, aisleWidth: 1.1, walkway: 2.2 }

anchors:
  - level: l200
    seats: { r1 n470: '0,40.5', r1 n482: '7.8,40.5', r1 n617: '17.5,40.5', r10 n634: '27,46', r20 n635: '30.5,54', r1 n661: '24.5,38', r19 n661: '39.5,44.5' }
  - level: l200
    seats: { r1 n691: '25.5,33', r1 n712: '25.5,20', r1 n737: '25.5,7', r1 n148: '0,-40.5', r1 n1: '17.5,-40.5', r1 n222: '-24.5,-38', r1 n293: '-25.5,-7', r1 n396: '-24.5,38' }
  - level: l200
    seats: { r1 n442: '-52.5,40.5', r1 n458: '-42.8,40.5', r1 n499: '-18,40.5', r1 n541: '6.5,40.5', r1 n577: '27.3,40.5', r1 n17: '42.8,-40.5', r1 n120: '-18,-40.5' }
  - level: l300
    seats: { n109: '1,53', n118: '7.5,53', n129: '15,53', n142: '23.5,52.5', n155: '31,49.5', n162: '35,47.5', n55: '-35,47.5', n54: '-35,-47.5', n163: '35,-47.5' }
  - level: l400
    seats: { n484: '1,54', n490: '6,54', n508: '17,53.5', n527: '28,51', n547: '39,45.5', n561: '45,41', n391: '-25,60', n483: '28,60' }
  - level: l400
    seats: { n569: '46.5,38', n576: '47,33', n598: '47,20', n620: '47,7', n632: '47,0' }
  - level: l500
    seats: { n343: '1,55', n349: '6,55', n367: '17,55', n388: '29,52.5', n409: '41,46.5', n432: '50.5,39', n252: '-25,61', n342: '28,61' }

sources:
  - Doors, numbers, plan and floor blocks, the arena-mode and stadium-mode seat charts of https://livekiti.com/
  - Row tables and counts, a reading of the official seat finder, https://github.com/chiq7/seat-navi
  - The moving block, http://www.architectureweek.com/2000/0517/design_2-1.html
  - Stage patterns, https://livehis.com/house/house_saitama-a.html and https://livehis.com/house/house_saitama-s.html
  - Floor numbering, https://livehis.com/house/house_saitama2.html
  - Refit and new name, https://kai-you.net/article/94357
