/** Each line lists first names that one person may go by. */
const NAME_GROUPS = `
abigail abby gail
alexander alexandra alejandro alex sasha xander lexi
amanda mandy
andrew andy drew
anthony antonio tony
barbara barb
beatrice beatriz bea
benjamin ben benny
catherine katherine kathryn kathleen cathy kathy kate katie kat
charles charlotte charlie chuck
christopher christian christine christina chris tina
cynthia cindy
daniel danielle dan danny dani
david dave
deborah debra deb debbie
donald don donnie
dorothy dot dottie
edward eduardo ed eddie ted ned
eleanor ellen ellie nora
elizabeth liz lizzie beth betty betsy libby
francis francisco frances frank fran paco
gerald jerome jerry
guadalupe lupe
henry harold hank harry hal
jacob jake
james jim jimmy jamie
jennifer jen jenny
john jonathan johnny jack jon
joseph jose joe joey pepe
judith judy
kenneth ken kenny
lawrence larry
margaret megan maggie meg peggy marge
michael mike mikey mick
nicholas nicole nick nicky nikki
patricia patrick pat patty trish
rebecca becky becca
richard ricardo rich rick ricky dick
robert roberto rob robbie bob bobby
ronald veronica ron ronnie
sandra sandy
stephen steven steve
susan suzanne sue susie
theodore theo ted teddy
theresa teresa terrence terry tess
thomas tom tommy
victoria vicky tori
virginia ginny
william will bill billy liam
zachary zach zack
`
  .trim()
  .split('\n')
  .map(line => line.split(' '));

/** Returns the first names that share a group with the normalized `token`. */
export function listNicknames(token: string): string[] {
  return NAME_GROUPS.filter(group => group.includes(token)).flat();
}
