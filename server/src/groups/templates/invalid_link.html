<h1>This link is incomplete <span lang="am">ይህ ሊንክ የተሟላ አይደለም</span></h1>
<p>Ask the organizer to send the link or the 6-character code again.</p>
<p lang="am">ሰብሳቢው ሊንኩን ወይም ባለ 6 ፊደል ኮዱን እንደገና እንዲልኩልዎ ይጠይቁ።</p>
